package dev.cortado.tooling.dependencies;

import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;

/** Completes a test class path with the JUnit Platform launcher and engines, as Surefire does. */
final class TestRunnerArtifacts {
  private TestRunnerArtifacts() {}

  /** Returns what {@code testGraph} lacks, at the versions of the JUnit artifacts that it has. */
  static List<GraphEntry> collectMissingArtifacts(
      GraphCollector collector, List<GraphEntry> testGraph) {
    Map<String, GraphEntry> entriesByKey =
        testGraph.stream()
            .collect(
                Collectors.toMap(GraphEntry::getKey, entry -> entry, (first, second) -> first));
    GraphEntry platform = entriesByKey.get("org.junit.platform:junit-platform-commons");
    GraphEntry jupiter = entriesByKey.get("org.junit.jupiter:junit-jupiter-api");
    if (platform == null || jupiter == null) {
      return List.of();
    }
    DeclaredDependency origin = jupiter.origin();
    String jupiterVersion = jupiter.artifact().getVersion();
    List<DeclaredDependency> required = new ArrayList<>();
    required.add(
        origin.deriveTestDependency(
            "org.junit.platform", "junit-platform-launcher", platform.artifact().getVersion()));
    required.add(
        origin.deriveTestDependency("org.junit.jupiter", "junit-jupiter-engine", jupiterVersion));
    GraphEntry junit4 = entriesByKey.get("junit:junit");
    if (junit4 != null && isSupportedByVintageEngine(junit4.artifact().getVersion())) {
      required.add(
          origin.deriveTestDependency("org.junit.vintage", "junit-vintage-engine", jupiterVersion));
    }
    required.removeIf(declaration -> entriesByKey.containsKey(declaration.getKey()));
    return collector.collectGraph(required).stream()
        .filter(entry -> !entriesByKey.containsKey(entry.getKey()))
        .toList();
  }

  private static boolean isSupportedByVintageEngine(String junitVersion) {
    return junitVersion.startsWith("4.12") || junitVersion.startsWith("4.13");
  }
}
