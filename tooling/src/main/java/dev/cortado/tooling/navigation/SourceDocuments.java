package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.sources.ArchivedSource;
import java.nio.file.Path;
import java.util.Map;

/**
 * Reads a document by URI: {@code file:} for the project, {@code jar:} for the JDK or a library.
 */
final class SourceDocuments {
  private static final String ARCHIVE_SCHEME = "jar:";
  private static final String ENTRY_SEPARATOR = "!/";

  private SourceDocuments() {}

  static boolean isArchiveUri(String uri) {
    return uri.startsWith(ARCHIVE_SCHEME) && uri.contains(ENTRY_SEPARATOR);
  }

  static String getFileName(String uri) {
    return Path.of(uri).getFileName().toString();
  }

  static String readText(CompilerService compiler, String uri) {
    if (!isArchiveUri(uri)) {
      return compiler.readText(FileUris.toPath(uri));
    }
    ArchivedSource source = parseArchiveUri(uri);
    String code = source.isInJdk() ? "JDK_SOURCE_NOT_FOUND" : "LIBRARY_SOURCE_NOT_FOUND";
    Map<String, String> details = Map.of("name", getFileName(uri).replace(".java", ""));
    return source
        .readText()
        .orElseThrow(() -> new ToolingException(code, "Cannot read " + uri, details));
  }

  static ArchivedSource parseArchiveUri(String uri) {
    int separatorIndex = uri.lastIndexOf(ENTRY_SEPARATOR);
    return new ArchivedSource(
        FileUris.toPath(uri.substring(ARCHIVE_SCHEME.length(), separatorIndex)),
        uri.substring(separatorIndex + ENTRY_SEPARATOR.length()));
  }
}
