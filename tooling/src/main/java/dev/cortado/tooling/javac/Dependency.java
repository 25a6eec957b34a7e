package dev.cortado.tooling.javac;

/**
 * Something that javac looked up to compile a file.
 *
 * @param name a top-level type's qualified name, or the simple name of a type or a package
 * @param member a key of {@link SourceApi}
 */
public record Dependency(String name, String member) {
  public Dependency {
    name = name.intern();
    member = member.intern();
  }
}
