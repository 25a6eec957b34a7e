package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import java.util.ArrayList;
import java.util.Collection;
import java.util.HashSet;
import java.util.List;
import java.util.Optional;
import java.util.Set;
import java.util.function.Function;
import java.util.stream.Stream;

/** Sorts modules so that each follows those that it depends on. */
final class BuildOrder {
  private record Node(
      ModuleGraphs graphs, List<String> mainDependencies, List<String> allDependencies) {}

  private BuildOrder() {}

  /**
   * A cycle through test dependencies is valid in Gradle. Any other is added to {@code problems}.
   */
  static List<ModuleGraphs> sortModules(
      List<ModuleGraphs> modules, Collection<BuildProblem> problems) {
    List<Node> remaining = new ArrayList<>();
    for (ModuleGraphs graphs : modules) {
      remaining.add(
          new Node(
              graphs,
              listModuleDirectories(graphs.streamMainEntries()),
              listModuleDirectories(graphs.streamAllEntries())));
    }
    List<ModuleGraphs> sorted = new ArrayList<>();
    Set<String> sortedDirectories = new HashSet<>();
    while (!remaining.isEmpty()) {
      Optional<Node> ready =
          findReadyNode(remaining, sortedDirectories, Node::allDependencies)
              .or(() -> findReadyNode(remaining, sortedDirectories, Node::mainDependencies));
      Node next = ready.orElse(remaining.get(0));
      DeclaredModule module = next.graphs().module();
      if (ready.isEmpty()) {
        problems.add(
            new BuildProblem(
                "error",
                "MODULE_CYCLE",
                String.join(", ", next.mainDependencies()),
                module.buildFilePath(),
                1));
      }
      remaining.removeIf(node -> node == next);
      sorted.add(next.graphs());
      sortedDirectories.add(module.directory());
    }
    return sorted;
  }

  static List<String> listModuleDirectories(Stream<GraphEntry> entries) {
    return entries.flatMap(entry -> entry.findModuleDirectory().stream()).distinct().toList();
  }

  private static Optional<Node> findReadyNode(
      List<Node> nodes,
      Set<String> sortedDirectories,
      Function<Node, List<String>> getDependencies) {
    return nodes.stream()
        .filter(node -> sortedDirectories.containsAll(getDependencies.apply(node)))
        .findFirst();
  }
}
