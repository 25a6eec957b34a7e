package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.time.Duration;

/**
 * Text whose reads fail after a timeout or a cancellation. A backtracking {@code Matcher} ignores
 * interrupts, so this is the only way to stop one.
 */
final class TimeLimitedText implements CharSequence {
  private static final Duration TIMEOUT = Duration.ofSeconds(3);
  private static final int READS_PER_CHECK = 100_000;

  private final String text;
  private final RequestContext request;
  private final long startNanos = System.nanoTime();
  private int readsUntilCheck = READS_PER_CHECK;

  TimeLimitedText(String text, RequestContext request) {
    this.text = text;
    this.request = request;
  }

  @Override
  public char charAt(int index) {
    if (--readsUntilCheck == 0) {
      readsUntilCheck = READS_PER_CHECK;
      throwIfExpired();
    }
    return text.charAt(index);
  }

  @Override
  public int length() {
    return text.length();
  }

  @Override
  public CharSequence subSequence(int start, int end) {
    return text.subSequence(start, end);
  }

  @Override
  public String toString() {
    return text;
  }

  private void throwIfExpired() {
    request.throwIfCancelled();
    if (System.nanoTime() - startNanos > TIMEOUT.toNanos()) {
      throw new ToolingException(
          "PATTERN_TOO_COMPLEX",
          "Matching " + text.length() + " characters took over " + TIMEOUT.toSeconds() + " s");
    }
  }
}
