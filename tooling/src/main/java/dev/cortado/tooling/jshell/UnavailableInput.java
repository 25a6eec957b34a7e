package dev.cortado.tooling.jshell;

import java.io.InputStream;

/** The {@code System.in} of snippets: every read ends the snippet instead of blocking it. */
final class UnavailableInput extends InputStream {
  /** An Error, so that a snippet's retry loop around {@code catch (Exception e)} ends too. */
  static final class InputUnavailableError extends Error {
    private static final long serialVersionUID = 1L;

    InputUnavailableError() {
      super("Snippets cannot read System.in");
    }
  }

  @Override
  public int read() {
    throw new InputUnavailableError();
  }
}
