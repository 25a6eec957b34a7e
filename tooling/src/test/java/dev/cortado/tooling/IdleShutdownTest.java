package dev.cortado.tooling;

import static org.assertj.core.api.Assertions.assertThat;

import java.time.Duration;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.atomic.AtomicInteger;
import org.junit.jupiter.api.Test;

class IdleShutdownTest {
  @Test
  void exitsAtTheFirstIdleCheckInTheBackground() {
    AtomicInteger checkCount = new AtomicInteger();
    CompletableFuture<Integer> checkCountAtExit = new CompletableFuture<>();
    IdleShutdown shutdown =
        new IdleShutdown(
            Duration.ofMillis(1),
            () -> checkCount.incrementAndGet() < 3,
            () -> checkCountAtExit.complete(checkCount.get()));

    shutdown.setBackground(true);

    assertThat(checkCountAtExit).succeedsWithin(Duration.ofMinutes(1)).isEqualTo(3);
  }
}
