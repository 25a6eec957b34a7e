package dev.cortado.tooling.search;

import com.google.gson.annotations.SerializedName;
import java.util.Map;
import java.util.Objects;

/**
 * The params of {@code search/find}.
 *
 * @param unsavedTexts by project-relative path, the dirty buffers that are not open documents
 */
record FindParams(
    String query,
    Scope scope,
    boolean isCaseSensitive,
    boolean isWholeWord,
    boolean isRegex,
    String fileMask,
    Map<String, String> unsavedTexts) {
  enum Scope {
    @SerializedName("classes")
    CLASSES,
    @SerializedName("text")
    TEXT,
    @SerializedName("files")
    FILES
  }

  FindParams {
    fileMask = Objects.requireNonNullElse(fileMask, "");
    unsavedTexts = Objects.requireNonNullElse(unsavedTexts, Map.of());
  }
}
