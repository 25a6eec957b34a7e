package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.RequestContext;
import java.lang.reflect.Method;
import java.util.Map;
import jdk.jshell.execution.LocalExecutionControl;
import jdk.jshell.spi.ExecutionControl;
import jdk.jshell.spi.ExecutionControlProvider;
import jdk.jshell.spi.ExecutionEnv;

/** Executes snippets in this JVM, and detects when their variables leave javac too little heap. */
final class SnippetExecutionControl extends LocalExecutionControl
    implements ExecutionControlProvider {
  private static final long MIN_FREE_BYTES = 16L * 1024 * 1024;
  private static final int RESERVE_BYTES = 4 * 1024 * 1024;

  /** Released when the heap is exhausted, so that the failure can still be reported. */
  private byte[] reserve = new byte[RESERVE_BYTES];

  private RequestContext request = new RequestContext(progress -> {});

  void setRequest(RequestContext request) {
    this.request = request;
  }

  boolean isHeapExhausted() {
    return reserve == null;
  }

  @Override
  public String name() {
    return "cortado";
  }

  @Override
  public ExecutionControl generate(ExecutionEnv environment, Map<String, String> parameters) {
    return this;
  }

  @Override
  protected String invoke(Method snippetMethod) throws Exception {
    // JShell.stop has no effect while the snippet is still being compiled.
    if (request.isCancelled()) {
      throw new StoppedException();
    }
    return super.invoke(snippetMethod);
  }

  @Override
  protected void clientCodeLeave() {
    super.clientCodeLeave();
    if (getFreeBytes() >= MIN_FREE_BYTES) {
      return;
    }
    System.gc();
    if (getFreeBytes() < MIN_FREE_BYTES) {
      reserve = null;
    }
  }

  private static long getFreeBytes() {
    Runtime runtime = Runtime.getRuntime();
    return runtime.maxMemory() - runtime.totalMemory() + runtime.freeMemory();
  }
}
