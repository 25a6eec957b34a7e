package dev.cortado.tooling.javac;

import java.util.Set;

/**
 * The methods of a file in which javac found no error and no warning, by their {@link MethodHasher}
 * hashes.
 *
 * @param externalHash covers the configuration, and what the file uses of other files
 * @param flowAnalyzed those of {@code attributed} that also passed flow analysis
 */
public record CleanMethods(long externalHash, Set<Long> attributed, Set<Long> flowAnalyzed) {
  public static final CleanMethods NONE = new CleanMethods(0, Set.of(), Set.of());
}
