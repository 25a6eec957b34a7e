package dev.cortado.tooling.dependencies;

/** How a build tool chooses among several versions of one library. */
public enum Mediation {
  /** Maven: the version nearest to the module, in one graph of all scopes. */
  NEAREST,
  /** Gradle: the highest version, in a separate graph for each class path. */
  HIGHEST
}
