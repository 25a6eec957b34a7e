package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.nio.file.Path;
import java.util.function.Supplier;
import javax.tools.SimpleJavaFileObject;

/** A project's source file, as javac reads it. */
@Trusted
final class SourceFileObject extends SimpleJavaFileObject {
  private final Path path;
  private final String binaryName;
  private final Supplier<String> textSupplier;

  /** Creates a target: a file that the compilation analyzes. */
  SourceFileObject(Path path, String text) {
    this(path, null, () -> text);
  }

  /** Creates a dependency, which javac reads only if a target needs {@code binaryName}. */
  SourceFileObject(SourceFile file, String binaryName) {
    this(file.path(), binaryName, () -> SourceText.blankDocComments(file.readText()));
  }

  private SourceFileObject(Path path, String binaryName, Supplier<String> textSupplier) {
    super(path.toUri(), Kind.SOURCE);
    this.path = path;
    this.binaryName = binaryName;
    this.textSupplier = textSupplier;
  }

  Path getPath() {
    return path;
  }

  String getBinaryName() {
    return binaryName;
  }

  boolean isDependency() {
    return binaryName != null;
  }

  @Override
  public String getCharContent(boolean ignoreEncodingErrors) {
    return textSupplier.get();
  }
}
