package dev.cortado.tooling.jshell;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.OutputStream;
import java.io.PrintStream;
import java.nio.ByteBuffer;
import java.nio.CharBuffer;
import java.nio.charset.CharsetDecoder;
import java.nio.charset.CodingErrorAction;
import java.util.concurrent.ScheduledThreadPoolExecutor;
import java.util.concurrent.TimeUnit;
import java.util.function.Consumer;

/** The {@code System.out} and {@code System.err} of snippets, published in batches. */
final class SnippetOutput extends OutputStream {
  /** Ends the thread that writes past the limit, even when its loop is inside the JDK. */
  static final class OutputLimitError extends Error {
    private static final long serialVersionUID = 1L;

    OutputLimitError() {
      super("The snippet's output exceeds " + MAX_BYTES_PER_SNIPPET + " bytes");
    }
  }

  private static final int MAX_BYTES_PER_SNIPPET = 64 * 1024;
  private static final long PUBLISH_DELAY_MILLIS = 50;

  private final ByteBuffer pendingBytes = ByteBuffer.allocate(MAX_BYTES_PER_SNIPPET);
  private final CharsetDecoder decoder =
      UTF_8.newDecoder().onMalformedInput(CodingErrorAction.REPLACE);
  private final ScheduledThreadPoolExecutor scheduler = new ScheduledThreadPoolExecutor(1);
  private final Consumer<String> textListener;
  private int remainingByteCount = MAX_BYTES_PER_SNIPPET;
  private boolean isPublishScheduled;

  SnippetOutput(Consumer<String> textListener) {
    this.textListener = textListener;
    // A thread that a snippet's write started would be stopped together with that snippet.
    scheduler.prestartCoreThread();
  }

  void replaceSystemStreams() {
    System.setOut(new PrintStream(this, true, UTF_8));
    System.setErr(new PrintStream(this, true, UTF_8));
  }

  synchronized void resetLimit() {
    if (remainingByteCount == 0) {
      // OutputLimitError leaves part of the rejected text in the PrintStream's encoder.
      replaceSystemStreams();
      pendingBytes.clear();
    }
    remainingByteCount = pendingBytes.remaining();
  }

  @Override
  public void write(int value) {
    write(new byte[] {(byte) value}, 0, 1);
  }

  @Override
  public synchronized void write(byte[] bytes, int offset, int length) {
    int acceptedLength = Math.min(length, remainingByteCount);
    pendingBytes.put(bytes, offset, acceptedLength);
    remainingByteCount -= acceptedLength;
    if (!isPublishScheduled) {
      isPublishScheduled = true;
      scheduler.schedule(this::publishPendingText, PUBLISH_DELAY_MILLIS, TimeUnit.MILLISECONDS);
    }
    if (acceptedLength < length) {
      throw new OutputLimitError();
    }
  }

  synchronized void publishPendingText() {
    isPublishScheduled = false;
    CharBuffer text = CharBuffer.allocate(pendingBytes.position());
    decoder.decode(pendingBytes.flip(), text, false);
    pendingBytes.compact();
    if (text.position() > 0) {
      textListener.accept(text.flip().toString());
    }
  }
}
