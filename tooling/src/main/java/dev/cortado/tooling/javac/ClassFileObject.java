package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.io.ByteArrayInputStream;
import java.io.InputStream;
import java.net.URI;
import javax.tools.SimpleJavaFileObject;

/** A project's class file, which javac reads from memory. */
@Trusted
final class ClassFileObject extends SimpleJavaFileObject {
  private final String binaryName;
  private final byte[] bytes;

  ClassFileObject(String binaryName, byte[] bytes) {
    super(URI.create("memory:/" + binaryName.replace('.', '/') + Kind.CLASS.extension), Kind.CLASS);
    this.binaryName = binaryName;
    this.bytes = bytes;
  }

  String getBinaryName() {
    return binaryName;
  }

  @Override
  public InputStream openInputStream() {
    return new ByteArrayInputStream(bytes);
  }
}
