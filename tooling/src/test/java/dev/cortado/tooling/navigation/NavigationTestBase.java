package dev.cortado.tooling.navigation;

import dev.cortado.tooling.build.ProjectTestBase;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import java.util.HashMap;
import java.util.Map;

abstract class NavigationTestBase extends ProjectTestBase {
  private static final String CURSOR = "^";

  private String cursorUri;
  private Position cursorPosition;

  /** Saves a file under {@code src}. A {@code ^} in {@code text} sets the position of requests. */
  void writeSource(String name, String text) {
    project.writeFile("src/" + name, text.replace(CURSOR, ""));
    if (text.contains(CURSOR)) {
      setCursor(project.resolvePath("src/" + name).normalize().toUri().toString(), text, CURSOR);
    }
  }

  void setCursor(String uri, String text, String substring) {
    cursorUri = uri;
    cursorPosition = new LineIndex(text).getPosition(text.indexOf(substring));
  }

  <R> R requestAtCursor(String method, Map<String, ?> extraParams, Class<R> resultType) {
    Map<String, Object> params = new HashMap<>(extraParams);
    params.put("textDocument", Map.of("uri", cursorUri));
    params.put("position", cursorPosition);
    return project.getServer().sendRequest("textDocument/" + method, params, resultType);
  }
}
