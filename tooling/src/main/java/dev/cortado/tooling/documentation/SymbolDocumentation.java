package dev.cortado.tooling.documentation;

import com.google.gson.annotations.SerializedName;
import java.util.List;
import java.util.StringJoiner;

/**
 * A symbol's declaration and Javadoc, with no text in English that the app could not translate.
 *
 * @param description Markdown
 * @param unavailableReason null if the symbol's source was read
 */
record SymbolDocumentation(
    String container,
    String signature,
    String description,
    List<Section> sections,
    UnavailableReason unavailableReason) {
  record Section(SectionKind kind, String markdown) {}

  enum SectionKind {
    @SerializedName("deprecated")
    DEPRECATED("Deprecated"),
    @SerializedName("typeParameters")
    TYPE_PARAMETERS("Type parameters"),
    @SerializedName("parameters")
    PARAMETERS("Parameters"),
    @SerializedName("returns")
    RETURNS("Returns"),
    @SerializedName("throws")
    THROWS("Throws"),
    @SerializedName("seeAlso")
    SEE_ALSO("See also"),
    @SerializedName("since")
    SINCE("Since");

    private final String heading;

    SectionKind(String heading) {
      this.heading = heading;
    }
  }

  enum UnavailableReason {
    JDK_SOURCES_MISSING,
    LIBRARY_SOURCES_MISSING
  }

  /** Returns one Markdown text, for clients that know only standard LSP. */
  String toMarkdown() {
    StringJoiner blocks = new StringJoiner("\n\n");
    blocks.add("```java\n" + signature + "\n```").add(description);
    sections.forEach(
        section -> blocks.add("**" + section.kind.heading + "**").add(section.markdown));
    return blocks.toString().strip();
  }
}
