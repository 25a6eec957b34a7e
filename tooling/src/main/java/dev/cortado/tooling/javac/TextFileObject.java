package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.nio.file.Path;
import javax.tools.SimpleJavaFileObject;

/** A source file that is passed to javac with a given text. */
@Trusted
final class TextFileObject extends SimpleJavaFileObject {
  private final Path path;
  private final String text;

  TextFileObject(Path path, String text) {
    super(path.toUri(), Kind.SOURCE);
    this.path = path;
    this.text = text;
  }

  Path getPath() {
    return path;
  }

  @Override
  public String getCharContent(boolean ignoreEncodingErrors) {
    return text;
  }
}
