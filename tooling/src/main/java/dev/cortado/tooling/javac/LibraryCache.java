package dev.cortado.tooling.javac;

import com.sun.tools.javac.platform.PlatformUtils;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.concurrent.ConcurrentHashMap;
import javax.tools.JavaFileManager;

/** The most recently used {@link Libraries} of one thread: file managers are not thread-safe. */
final class LibraryCache {
  private static final int CAPACITY = 6;

  /** javac's {@code --release} option would rebuild one of these for every compilation. */
  private final Map<Integer, JavaFileManager> platformsByLevel = new ConcurrentHashMap<>();

  private final Map<List<?>, Libraries> librariesByKey = new LinkedHashMap<>();

  Libraries getLibraries(CompileRequest request) {
    int level = request.sourceSet().languageLevel();
    long configurationHash = request.sources().getConfigurationHash(request.sourceSet());
    List<?> key = List.of(configurationHash, level, request.enforcesModules());
    try {
      Libraries libraries = librariesByKey.remove(key);
      if (libraries == null) {
        libraries = Libraries.openLibraries(request, getPlatform(level));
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

  /** Opens the JDK's API at {@code level} ahead of its first use. Any thread may call it. */
  void preloadPlatform(int level) {
    getPlatform(level);
  }

  private JavaFileManager getPlatform(int level) {
    return platformsByLevel.computeIfAbsent(level, LibraryCache::openPlatform);
  }

  private static JavaFileManager openPlatform(int level) {
    return PlatformUtils.lookupPlatformDescription(String.valueOf(level)).getFileManager();
  }
}
