package dev.cortado.tooling.rpc;

import java.util.concurrent.ExecutorService;
import java.util.concurrent.LinkedBlockingQueue;
import java.util.concurrent.ThreadPoolExecutor;
import java.util.concurrent.TimeUnit;

/** Creates the executors on which features handle requests. */
public final class Workers {
  /** javac recurses once per nesting level of an expression. */
  private static final long STACK_SIZE_BYTES = 16L * 1024 * 1024;

  private static final long KEEP_ALIVE_SECONDS = 60;

  private Workers() {}

  /** Returns an executor with one daemon thread, which starts on demand and ends when idle. */
  public static ExecutorService createSerialExecutor(String threadName) {
    return new ThreadPoolExecutor(
        0,
        1,
        KEEP_ALIVE_SECONDS,
        TimeUnit.SECONDS,
        new LinkedBlockingQueue<>(),
        task -> {
          Thread thread = new Thread(null, task, threadName, STACK_SIZE_BYTES);
          thread.setDaemon(true);
          return thread;
        });
  }
}
