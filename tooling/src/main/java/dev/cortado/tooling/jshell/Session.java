package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.util.List;
import javax.tools.StandardJavaFileManager;
import javax.tools.StandardLocation;
import jdk.jshell.JShell;
import jdk.jshell.Snippet;
import jdk.jshell.SnippetEvent;

/** One JShell state, with the imports and the variable numbering of the {@code jshell} tool. */
final class Session {
  private static final List<String> DEFAULT_IMPORTS =
      List.of(
          "java.io",
          "java.math",
          "java.net",
          "java.nio.file",
          "java.util",
          "java.util.concurrent",
          "java.util.function",
          "java.util.prefs",
          "java.util.regex",
          "java.util.stream");

  private final SnippetExecutionControl executionControl = new SnippetExecutionControl();
  private final JShell shell;
  private int nextSnippetNumber;

  Session() {
    shell =
        JShell.builder()
            .executionEngine(executionControl, null)
            .tempVariableNameGenerator(() -> "$" + nextSnippetNumber)
            .idGenerator(this::assignSnippetId)
            .fileManager(Session::clearClassPaths)
            // Linking an invokedynamic concatenation can take longer than compiling its snippet.
            .compilerOptions("-XDstringConcat=inline")
            .build();
    DEFAULT_IMPORTS.forEach(packageName -> shell.eval("import " + packageName + ".*;"));
    shell.eval(JShellWarmUp.START_UP_BLOCK);
    nextSnippetNumber = 1;
  }

  InputAnalyzer getAnalyzer() {
    return new InputAnalyzer(shell.sourceCodeAnalysis());
  }

  /** Evaluates the {@code source} of a snippet from {@link InputAnalyzer#splitInput}. */
  Evaluation evaluateSnippet(String source, RequestContext request) {
    executionControl.setRequest(request);
    request.onCancel(shell::stop);
    List<SnippetEvent> events;
    try {
      events = shell.eval(source);
    } catch (OutOfMemoryError error) {
      throw createHeapException();
    }
    if (executionControl.isHeapExhausted()) {
      throw createHeapException();
    }
    return new EventFormatter(shell).formatEvents(events);
  }

  private static StandardJavaFileManager clearClassPaths(StandardJavaFileManager fileManager) {
    try {
      // The default would offer this jar's libraries to snippets.
      fileManager.setLocation(StandardLocation.CLASS_PATH, List.of());
      // javac finds the JDK through its modules. JShell would index every class on this path,
      // for package names that PackageCompletions reads from the module descriptors.
      fileManager.setLocation(StandardLocation.PLATFORM_CLASS_PATH, List.of());
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
    return fileManager;
  }

  /** A rejected snippet takes no number. */
  private String assignSnippetId(Snippet snippet, int index) {
    if (shell.status(snippet).isActive()) {
      nextSnippetNumber++;
    }
    return String.valueOf(index);
  }

  private static ToolingException createHeapException() {
    return new ToolingException(
        "JSHELL_HEAP_EXHAUSTED",
        "The session's variables fill the heap of " + Runtime.getRuntime().maxMemory() + " bytes");
  }
}
