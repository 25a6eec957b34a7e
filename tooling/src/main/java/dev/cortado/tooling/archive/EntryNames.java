package dev.cortado.tooling.archive;

import dev.cortado.tooling.rpc.ToolingException;
import java.nio.ByteBuffer;
import java.nio.charset.CharacterCodingException;
import java.nio.charset.Charset;
import java.nio.charset.StandardCharsets;
import java.nio.file.Path;
import java.text.Normalizer;
import java.util.Map;
import java.util.function.Predicate;
import java.util.regex.Pattern;
import org.apache.commons.compress.archivers.zip.ZipArchiveEntry;
import org.apache.commons.compress.archivers.zip.ZipArchiveEntry.NameSource;

/** Turns the name of a ZIP entry into a path inside the project. */
final class EntryNames {
  /** Windows' code page for Spanish. Its lowercase accents are also those of code page 437. */
  private static final Charset DOS_CHARSET = Charset.forName("IBM850");

  private static final Predicate<String> IS_UNSAFE =
      Pattern.compile("^/|^[A-Za-z]:|(^|/)\\.\\.(/|$)|\\x00").asPredicate();
  private static final Predicate<String> IS_SYSTEM_METADATA =
      Pattern.compile("(^|/)(__MACOSX|\\.DS_Store|Thumbs\\.db)(/|$)").asPredicate();

  private EntryNames() {}

  /** macOS decomposes accents, which would make a file's name differ from its class's name. */
  static Path getRelativePath(ZipArchiveEntry entry) {
    String name = Normalizer.normalize(decodeName(entry), Normalizer.Form.NFC).replace('\\', '/');
    if (IS_UNSAFE.test(name)) {
      throw new ToolingException(
          "ARCHIVE_UNSAFE_ENTRY",
          "Entry " + name + " is outside the extraction directory",
          Map.of("name", name));
    }
    return Path.of(name).normalize();
  }

  /** Some tools also write an entry for the archive's root. */
  static boolean isProjectEntry(ZipArchiveEntry entry) {
    return !entry.getName().equals("/") && !IS_SYSTEM_METADATA.test(entry.getName());
  }

  /** An entry declares its encoding by a UTF-8 flag or field, or else by its platform. */
  private static String decodeName(ZipArchiveEntry entry) {
    if (entry.getNameSource() != NameSource.NAME) {
      return entry.getName();
    }
    Charset charset =
        entry.getPlatform() == ZipArchiveEntry.PLATFORM_FAT ? DOS_CHARSET : StandardCharsets.UTF_8;
    try {
      return charset.newDecoder().decode(ByteBuffer.wrap(entry.getRawName())).toString();
    } catch (CharacterCodingException exception) {
      throw new ToolingException(
          "ARCHIVE_NAME_ENCODING",
          "The name of entry " + entry.getName() + " is not valid " + charset,
          Map.of("name", entry.getName()));
    }
  }
}
