package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.lsp.TextDocumentParams;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.navigation.ReferenceProvider.ReferenceParams;
import dev.cortado.tooling.navigation.RenameProvider.RenameParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;
import java.util.concurrent.Executor;

/** Definition, references, outline and rename. */
public final class NavigationMethods {
  record SourceDocument(String title, String text) {}

  private NavigationMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {
    Executor interactive = compiler.getInteractiveExecutor();
    Executor background = compiler.getBackgroundExecutor();
    DefinitionProvider definitions = new DefinitionProvider(compiler);
    ReferenceProvider references = new ReferenceProvider(compiler);
    RenameProvider renames = new RenameProvider(workspace, compiler);
    rpc.onRequest(
        "textDocument/definition",
        TextDocumentPositionParams.class,
        interactive,
        (params, request) -> definitions.findDefinition(params));
    rpc.onRequest(
        "navigation/readSource",
        TextDocumentIdentifier.class,
        interactive,
        (params, request) ->
            new SourceDocument(
                SourceDocuments.getFileName(params.uri()),
                SourceDocuments.readText(compiler, params.uri())));
    rpc.onRequest(
        "textDocument/documentSymbol",
        TextDocumentParams.class,
        interactive,
        (params, request) ->
            DocumentSymbolProvider.listSymbols(
                SourceDocuments.readText(compiler, params.textDocument().uri())));
    rpc.onRequest(
        "textDocument/prepareRename",
        TextDocumentPositionParams.class,
        interactive,
        (params, request) -> renames.prepareRename(params));
    rpc.onRequest(
        "textDocument/references", ReferenceParams.class, background, references::findReferences);
    rpc.onRequest("textDocument/rename", RenameParams.class, background, renames::renameSymbol);
  }
}
