package dev.cortado.tooling.files;

import java.util.List;

/** The params of {@code files/didChange}. {@code changedNodes} includes new entries. */
record FileChanges(List<FileNode> changedNodes, List<String> deletedPaths) {
  boolean isEmpty() {
    return changedNodes.isEmpty() && deletedPaths.isEmpty();
  }
}
