package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.Workspace;

public final class CompilerService {
  public CompilerService(Workspace workspace) {}
}
