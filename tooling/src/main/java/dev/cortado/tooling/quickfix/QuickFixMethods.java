package dev.cortado.tooling.quickfix;

import dev.cortado.tooling.format.FormattingOptions;
import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;
import java.util.Objects;

/** Serves {@code textDocument/codeAction}. */
public final class QuickFixMethods {
  /** {@code options} extends LSP, and is null from other clients. */
  record CodeActionParams(
      TextDocumentIdentifier textDocument, Range range, FormattingOptions options) {}

  private QuickFixMethods() {}

  public static void registerHandlers(
      RpcServer rpc, CompilerService compiler, ClassIndex classIndex, OutlineCache outlines) {
    QuickFixProvider provider = new QuickFixProvider(compiler, classIndex, outlines);
    rpc.onRequest(
        "textDocument/codeAction",
        CodeActionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) -> {
          int tabSize =
              Objects.requireNonNullElse(params.options(), FormattingOptions.DEFAULT).tabSize();
          return provider
              .listFixes(params.textDocument().toPath(), params.range(), tabSize)
              .stream()
              .map(fix -> fix.toCodeAction(params.textDocument().uri()))
              .toList();
        });
  }
}
