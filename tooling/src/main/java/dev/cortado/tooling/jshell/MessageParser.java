package dev.cortado.tooling.jshell;

import dev.cortado.tooling.javac.MessageTemplates;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import java.util.ResourceBundle;
import javax.lang.model.SourceVersion;

/**
 * Recovers the arguments of a compiler message, which the app needs to translate it. JShell's API
 * provides only the code and the formatted text.
 */
final class MessageParser {
  private static final ResourceBundle TEMPLATES = MessageTemplates.loadTemplates();

  /** The templates of the messages that javac nests in others, the most specific first. */
  private static final List<MessageTemplate> FRAGMENT_TEMPLATES =
      TEMPLATES.keySet().stream()
          .filter(key -> key.startsWith("compiler.misc."))
          .sorted()
          .map(MessageParser::createTemplate)
          .filter(template -> template.getLiteralLength() > 0)
          .sorted(Comparator.comparingInt(MessageTemplate::getLiteralLength).reversed())
          .toList();

  private final List<String> sourceWords;

  MessageParser(String snippetSource) {
    sourceWords = List.of(snippetSource.split("\\P{javaJavaIdentifierPart}+"));
  }

  /** The result has no code if {@code text} does not match the template of {@code code}. */
  Argument parseMessage(String code, String text) {
    if (!TEMPLATES.containsKey(code)) {
      // JShell's own errors have no template, and their translations need no arguments.
      return new Argument(text, code, List.of());
    }
    return applyTemplate(createTemplate(code), text).orElse(new Argument(text));
  }

  private Argument parseArgument(String text) {
    // A variable named "method" has the text of the fragment kindname.method.
    if (SourceVersion.isName(text) && sourceWords.contains(text)) {
      return new Argument(text);
    }
    return FRAGMENT_TEMPLATES.stream()
        .flatMap(template -> applyTemplate(template, text).stream())
        .findFirst()
        .orElse(new Argument(text));
  }

  private Optional<Argument> applyTemplate(MessageTemplate template, String text) {
    return template
        .extractArguments(text)
        .map(arguments -> arguments.stream().map(this::parseArgument).toList())
        .map(arguments -> new Argument(text, template.getCode(), arguments));
  }

  /** In the editor's diagnostics, the codes of symbol kinds and of tokens have no prefix. */
  private static MessageTemplate createTemplate(String key) {
    boolean hasShortCode =
        key.startsWith("compiler.misc.kindname.") || key.startsWith("compiler.misc.token.");
    String code = hasShortCode ? key.substring("compiler.misc.".length()) : key;
    return new MessageTemplate(code, TEMPLATES.getString(key));
  }
}
