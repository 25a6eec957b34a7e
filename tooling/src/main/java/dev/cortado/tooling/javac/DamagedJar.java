package dev.cortado.tooling.javac;

import com.sun.tools.javac.util.JCDiagnostic;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.zip.ZipFile;

/** A library that is not a ZIP file, such as a partial download or a Git LFS pointer. */
record DamagedJar(Path path, String reason) {
  static List<DamagedJar> findDamagedJars(List<Path> classPath) {
    List<DamagedJar> damagedJars = new ArrayList<>();
    for (Path path : classPath.stream().filter(DamagedJar::isJarFile).toList()) {
      try {
        new ZipFile(path.toFile()).close();
      } catch (IOException exception) {
        damagedJars.add(new DamagedJar(path, exception.getMessage()));
      }
    }
    return damagedJars;
  }

  /** Returns the error that the command line reports. */
  JCDiagnostic.Error createError() {
    return new JCDiagnostic.Error(
        "compiler", "error.reading.file", path.getFileName().toString(), reason);
  }

  /** javac skips other unreadable entries, such as the file of a dependency of type pom. */
  private static boolean isJarFile(Path path) {
    return path.toString().toLowerCase(Locale.ROOT).endsWith(".jar") && Files.isRegularFile(path);
  }
}
