package dev.cortado.tooling.layout;

import java.io.IOException;
import java.nio.file.Path;
import java.util.zip.ZipFile;
import javax.annotation.processing.Processor;

/** Finds annotation processors without loading them. */
public final class AnnotationProcessors {
  private static final String SERVICE_ENTRY = "META-INF/services/" + Processor.class.getName();

  private AnnotationProcessors() {}

  /** Returns false for an unreadable {@code jar}, which the compiler reports. */
  public static boolean containsProcessor(Path jar) {
    try (ZipFile archive = new ZipFile(jar.toFile())) {
      return archive.getEntry(SERVICE_ENTRY) != null;
    } catch (IOException exception) {
      return false;
    }
  }
}
