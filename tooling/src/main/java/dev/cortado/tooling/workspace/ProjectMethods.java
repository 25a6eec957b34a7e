package dev.cortado.tooling.workspace;

import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.rpc.RpcServer;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;

/** Opens the project and receives its model. */
public final class ProjectMethods {
  /** Sent by the app, which then sends {@code project/configure}. */
  record InitializationOptions(String cacheDirectory) {}

  /** Without {@code initializationOptions}, {@code rootUri} opens as a plain project. */
  record InitializeParams(String rootUri, InitializationOptions initializationOptions) {}

  private static final int INCREMENTAL_SYNC = 2;
  private static final Map<String, Object> CAPABILITIES =
      Map.ofEntries(
          Map.entry("textDocumentSync", INCREMENTAL_SYNC),
          Map.entry("completionProvider", Map.of("triggerCharacters", List.of(".", "@"))),
          Map.entry("signatureHelpProvider", Map.of("triggerCharacters", List.of("(", ","))),
          Map.entry("hoverProvider", true),
          Map.entry("definitionProvider", true),
          Map.entry("referencesProvider", true),
          Map.entry("documentSymbolProvider", true),
          Map.entry("renameProvider", Map.of("prepareProvider", true)),
          Map.entry("codeActionProvider", true),
          Map.entry("documentFormattingProvider", true));

  private ProjectMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    rpc.onRequest(
        "initialize",
        InitializeParams.class,
        Runnable::run,
        (params, request) -> {
          if (params.rootUri() != null) {
            openProject(workspace, params);
          }
          return Map.of("capabilities", CAPABILITIES);
        });
    rpc.onNotification("project/configure", ProjectModel.class, workspace::setModel);
  }

  private static void openProject(Workspace workspace, InitializeParams params) {
    Path root = FileUris.toPath(params.rootUri());
    if (params.initializationOptions() == null) {
      workspace.openProject(root, root.resolve("build/cortado"));
      workspace.setModel(ProjectModel.createPlainModel());
    } else {
      workspace.openProject(root, Path.of(params.initializationOptions().cacheDirectory()));
    }
  }
}
