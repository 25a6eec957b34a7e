package dev.cortado.tooling.imports;

/** An entry of the class index. */
public record IndexedClass(ClassName name, Source source) {
  /** Highest ranked first. */
  public enum Source {
    PROJECT,
    LIBRARY,
    /** The {@code java.*} packages of the base module. */
    CORE_JDK,
    OTHER_JDK
  }
}
