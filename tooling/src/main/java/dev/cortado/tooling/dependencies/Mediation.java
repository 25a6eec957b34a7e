package dev.cortado.tooling.dependencies;

import org.eclipse.aether.RepositorySystemSession.SessionBuilder;
import org.eclipse.aether.util.graph.transformer.ConfigurableVersionSelector;
import org.eclipse.aether.util.graph.transformer.ConflictResolver;
import org.eclipse.aether.util.graph.transformer.ConflictResolver.ConflictItem;
import org.eclipse.aether.util.graph.transformer.JavaScopeDeriver;
import org.eclipse.aether.util.graph.transformer.JavaScopeSelector;
import org.eclipse.aether.util.graph.transformer.SimpleOptionalitySelector;
import org.eclipse.aether.util.graph.version.HighestVersionFilter;

/** How a build tool chooses among several versions of one library. */
public enum Mediation {
  /** Maven: the version nearest to the module, in one graph of all scopes. */
  NEAREST,
  /** Gradle: the highest version, in a separate graph for each class path. */
  HIGHEST;

  /** Adapts {@code session}, which starts with Maven's rules. */
  SessionBuilder configureSession(SessionBuilder session) {
    if (this == NEAREST) {
      return session;
    }
    return session
        // By default, the collector skips the dependencies of any version but the nearest.
        .setConfigProperty("aether.dependencyCollector.bf.skipper", "versioned")
        .setVersionFilter(new HighestVersionFilter())
        .setDependencyGraphTransformer(
            new ConflictResolver(
                new ConfigurableVersionSelector(Mediation::isHigher),
                new JavaScopeSelector(),
                new SimpleOptionalitySelector(),
                new JavaScopeDeriver()));
  }

  /** Unlike Maven Resolver's own strategy, this lets a transitive version beat a direct one. */
  private static boolean isHigher(ConflictItem candidate, ConflictItem winner) {
    int order = candidate.getNode().getVersion().compareTo(winner.getNode().getVersion());
    return order > 0 || (order == 0 && candidate.getDepth() < winner.getDepth());
  }
}
