package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.io.ByteArrayInputStream;
import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.InputStream;
import java.io.OutputStream;
import java.io.OutputStreamWriter;
import java.io.Writer;
import java.nio.charset.StandardCharsets;
import java.nio.file.NoSuchFileException;
import java.nio.file.Path;
import java.util.function.Consumer;
import javax.tools.SimpleJavaFileObject;

/** A file that javac or an annotation processor writes to memory. */
@Trusted
final class OutputFileObject extends SimpleJavaFileObject {
  private final Consumer<byte[]> closeListener;
  private byte[] bytes;

  OutputFileObject(Path path, Kind kind, Consumer<byte[]> closeListener) {
    super(path.toUri(), kind);
    this.closeListener = closeListener;
  }

  @Override
  public OutputStream openOutputStream() {
    return new ByteArrayOutputStream() {
      @Override
      public void close() {
        bytes = toByteArray();
        closeListener.accept(bytes);
      }
    };
  }

  @Override
  public Writer openWriter() {
    return new OutputStreamWriter(openOutputStream(), StandardCharsets.UTF_8);
  }

  @Override
  public InputStream openInputStream() throws IOException {
    if (bytes == null) {
      throw new NoSuchFileException(getName());
    }
    return new ByteArrayInputStream(bytes);
  }

  @Override
  public CharSequence getCharContent(boolean ignoreEncodingErrors) throws IOException {
    return new String(openInputStream().readAllBytes(), StandardCharsets.UTF_8);
  }
}
