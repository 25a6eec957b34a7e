package dev.cortado.tooling.javac;

import com.sun.tools.javac.platform.PlatformUtils;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import javax.tools.JavaFileManager;

/** The most recently used {@link Libraries} of one thread: file managers are not thread-safe. */
final class LibraryCache {
  private static final int CAPACITY = 6;

  /** javac's {@code --release} option would rebuild one of these for every compilation. */
  private final Map<Integer, JavaFileManager> platformsByLevel = new HashMap<>();

  private final Map<List<?>, Libraries> librariesByKey = new LinkedHashMap<>();

  Libraries getLibraries(CompileRequest request) {
    int level = request.sourceSet().languageLevel();
    long configurationHash = request.sources().getConfigurationHash(request.sourceSet());
    List<?> key = List.of(configurationHash, level, request.enforcesModules());
    try {
      Libraries libraries = librariesByKey.remove(key);
      if (libraries == null) {
        JavaFileManager platform =
            platformsByLevel.computeIfAbsent(level, LibraryCache::openPlatform);
        libraries = Libraries.openLibraries(request, platform);
      }
      librariesByKey.put(key, libraries);
      if (librariesByKey.size() > CAPACITY) {
        librariesByKey.remove(librariesByKey.keySet().iterator().next()).close();
      }
      return libraries;
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private static JavaFileManager openPlatform(int level) {
    return PlatformUtils.lookupPlatformDescription(String.valueOf(level)).getFileManager();
  }
}
