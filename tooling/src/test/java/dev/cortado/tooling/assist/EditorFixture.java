package dev.cortado.tooling.assist;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.ProjectModule;
import java.io.IOException;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** A project with {@code src/Main.java} open. In a test's source, {@code ‸} marks the caret. */
public final class EditorFixture implements AutoCloseable {
  public static final String CARET = "‸";
  private static final String PATH = "src/Main.java";

  private final TestServer server;
  private String text = "";

  public EditorFixture(Path root) {
    server = TestServer.openProject(root);
    server.openDocument(PATH, text);
  }

  /** Returns a class whose static method has {@code statements} as its body. */
  public static String wrapInMethod(String statements) {
    return """
    import java.util.*;
    import java.util.stream.*;
    class Main {
      static void run(String text, List<String> names) {
        %s
      }
    }
    """
        .formatted(statements);
  }

  public void configureProject(int languageLevel, List<Path> jars) {
    List<String> none = List.of();
    List<String> roots = List.of("src");
    List<String> classPath = jars.stream().map(Path::toString).toList();
    ProjectModule module =
        new ProjectModule("", roots, roots, none, none, none, classPath, classPath, none, none);
    server.sendNotification(
        "project/configure", new ProjectModel(List.of(module), languageLevel, none, false));
  }

  /** Replaces the document with {@code source} and sends a request for its caret. */
  public <R> R sendRequest(String method, String source, Class<R> resultType) {
    text = source.replace(CARET, "");
    server.changeDocument(PATH, text);
    Position caret = new LineIndex(text).getPosition(Math.max(0, source.indexOf(CARET)));
    Map<String, ?> params =
        Map.of(
            "position", caret, "range", new Range(caret, caret), "options", Map.of("tabSize", 2));
    return sendRequest(method, params, resultType);
  }

  /** Sends a request for the current document. */
  public <R> R sendRequest(String method, Map<String, ?> params, Class<R> resultType) {
    Map<String, Object> documentParams = new HashMap<>(params);
    documentParams.put("textDocument", Map.of("uri", server.getUri(PATH)));
    return server.sendRequest(method, documentParams, resultType);
  }

  /** Returns the document's text with {@code edits} applied. */
  public String applyEdits(List<TextEdit> edits) {
    return applyEdits(text, edits);
  }

  public static String applyEdits(String text, List<TextEdit> edits) {
    LineIndex lineIndex = new LineIndex(text);
    List<TextEdit> sortedEdits = new ArrayList<>(edits);
    sortedEdits.sort(Comparator.comparing(edit -> lineIndex.getOffset(edit.range().start())));
    StringBuilder result = new StringBuilder();
    int offset = 0;
    for (TextEdit edit : sortedEdits) {
      result.append(text, offset, lineIndex.getOffset(edit.range().start())).append(edit.newText());
      offset = lineIndex.getOffset(edit.range().end());
    }
    return result.append(text, offset, text.length()).toString();
  }

  @Override
  public void close() throws IOException {
    server.close();
  }
}
