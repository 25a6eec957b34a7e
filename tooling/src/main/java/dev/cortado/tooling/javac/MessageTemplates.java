package dev.cortado.tooling.javac;

import com.sun.tools.javac.util.JavacMessages;
import java.util.Locale;
import java.util.ResourceBundle;

/** Needs the export of {@code com.sun.tools.javac.util}, and of no other package. */
public final class MessageTemplates {
  private MessageTemplates() {}

  /** Returns javac's English {@link java.text.MessageFormat} patterns by diagnostic code. */
  public static ResourceBundle loadTemplates() {
    return new JavacMessages().getBundles(Locale.ROOT).head;
  }
}
