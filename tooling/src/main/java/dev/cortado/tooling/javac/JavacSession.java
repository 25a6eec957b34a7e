package dev.cortado.tooling.javac;

import com.sun.source.util.TaskListener;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.api.JavacTaskPool;
import com.sun.tools.javac.util.Log;
import java.io.Writer;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.function.Function;

/** One javac context, for compilations of the same targets against the same {@link ProjectView}. */
final class JavacSession {
  record Result<R>(R value) {}

  /** A context's name and symbol tables only grow. */
  private static final int MAX_COMPILATION_COUNT = 200;

  private static final String OPTIONS =
      "-g -parameters -implicit:none -Xprefer:source --should-stop=ifError=FLOW"
          + " -Xmaxerrs 100000 -Xmaxwarns 100000"
          + " -Xlint:-options,deprecation,divzero,empty,fallthrough,finally,overrides,rawtypes,"
          + "removal,static,unchecked";

  private final JavacTaskPool pool = new JavacTaskPool(1);
  private final SourceDependencies dependencies = new SourceDependencies();
  private final List<String> options = new ArrayList<>(List.of(OPTIONS.split(" ")));
  private final Libraries libraries;
  private final ProjectFileManager fileManager;
  private final boolean hasProcessors;
  private String classHeaders;
  private int compilationCount;
  private boolean isReusable;

  JavacSession(Libraries libraries, ProjectView view, CompileRequest request) {
    this.libraries = libraries;
    fileManager =
        request.enforcesModules()
            ? new ModuleFileManager(libraries, view, request)
            : new ProjectFileManager(libraries, view, request);
    hasProcessors = libraries.hasProcessors();
    String level = String.valueOf(request.sourceSet().languageLevel());
    options.addAll(List.of("-source", level, "-target", level));
    if (!hasProcessors) {
      options.add("-proc:none");
    }
  }

  boolean isReusable() {
    return isReusable;
  }

  /** Returns null, without calling {@code action}, if the targets no longer fit this context. */
  <R> Result<R> runCompilation(CompileRequest request, Function<Compilation, R> action) {
    isReusable = false;
    DiagnosticLog log = new DiagnosticLog();
    List<SourceFileObject> files = listInputFiles(request);
    return pool.getTask(
        Writer.nullWriter(),
        fileManager,
        log,
        options,
        null,
        files,
        pooledTask -> {
          JavacTaskImpl task = (JavacTaskImpl) pooledTask;
          configureTask(task);
          Compilation compilation = new Compilation(task, fileManager, log, dependencies);
          compilation.parseFiles(files, hasProcessors);
          for (DamagedJar jar : libraries.getDamagedJars()) {
            Log.instance(task.getContext()).error(jar.createError());
          }
          String headers = ClassSymbols.describeHeaders(compilation.getUnits());
          if (classHeaders != null && !classHeaders.equals(headers)) {
            return null;
          }
          classHeaders = headers;
          R value = action.apply(compilation);
          isReusable =
              ++compilationCount < MAX_COMPILATION_COUNT
                  && !hasProcessors
                  && !request.enforcesModules()
                  && compilation.resetForReuse();
          return new Result<>(value);
        });
  }

  private void configureTask(JavacTaskImpl task) {
    // The pool's listener makes it forget the symbols of parsed classes, although the classes that
    // stay loaded refer to them. Compilation.resetForReuse keeps their identity instead.
    task.removeTaskListener((TaskListener) task.getContext());
    task.setLocale(Locale.ROOT);
    if (hasProcessors) {
      task.setProcessors(libraries.createProcessors());
    }
  }

  /** Processors see only input files, so with them every uncompiled file must be one. */
  private List<SourceFileObject> listInputFiles(CompileRequest request) {
    List<SourceFileObject> files = new ArrayList<>();
    request.texts().forEach((path, text) -> files.add(new SourceFileObject(path, text)));
    if (hasProcessors) {
      for (SourceFile file : fileManager.view.getUncompiledFiles()) {
        boolean isInOtherModule =
            request.enforcesModules() && !file.sourceSet().equals(request.sourceSet());
        if (!isInOtherModule && !file.header().types().isEmpty()) {
          files.add(new SourceFileObject(file, file.header().types().get(0).qualifiedName()));
        }
      }
    }
    return files;
  }
}
