package dev.cortado.tooling.javac;

import java.util.Map;

/** Hashes of what other files can observe of one file, by the name of a field or method. */
public record SourceApi(Map<String, Long> hashesByMember) {
  /** Stands for the classes themselves: their names, modifiers, type parameters and supertypes. */
  public static final String HEADERS = "";

  /** Stands for the headers and every member, as in a static import. */
  static final String EVERYTHING = "*";

  /** Stands for the headers and the members that code can use without naming them. */
  static final String IMPLICIT = "<implicit>";

  /** The API of a file that javac has not read. */
  public static final SourceApi UNKNOWN = new SourceApi(Map.of());

  public static SourceApi createUndivided(long hash) {
    return new SourceApi(Map.of(EVERYTHING, hash));
  }

  public long getHash(String member) {
    return hashesByMember.getOrDefault(member, 0L);
  }

  public long getTotalHash() {
    return getHash(EVERYTHING);
  }
}
