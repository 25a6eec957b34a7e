package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.RequestContext;
import java.lang.ref.Reference;
import java.lang.reflect.Method;
import java.util.Map;
import jdk.jshell.execution.LocalExecutionControl;
import jdk.jshell.spi.ExecutionControl;
import jdk.jshell.spi.ExecutionControlProvider;
import jdk.jshell.spi.ExecutionEnv;

/** Executes snippets in this JVM, and detects when their variables leave javac too little heap. */
final class SnippetExecutionControl extends LocalExecutionControl
    implements ExecutionControlProvider {
  private static final int MIN_FREE_BYTES = 16 * 1024 * 1024;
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
    Runtime runtime = Runtime.getRuntime();
    boolean isHalfFull = runtime.totalMemory() - runtime.freeMemory() > runtime.maxMemory() / 2;
    if (isHalfFull && !canAllocate(MIN_FREE_BYTES)) {
      reserve = null;
    }
  }

  /** The free space cannot be computed: JDK 25's collector can fail well below maxMemory. */
  private static boolean canAllocate(int byteCount) {
    try {
      Reference.reachabilityFence(new byte[byteCount]);
      return true;
    } catch (OutOfMemoryError error) {
      return false;
    }
  }
}
