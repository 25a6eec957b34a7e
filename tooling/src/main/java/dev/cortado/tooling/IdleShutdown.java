package dev.cortado.tooling;

import java.time.Duration;
import java.util.Timer;
import java.util.TimerTask;
import java.util.function.BooleanSupplier;

/** Ends the server once the app has been in the background for {@code timeout} and it is idle. */
final class IdleShutdown {
  private final Duration timeout;
  private final BooleanSupplier isBusy;
  private final Runnable exitAction;
  private Timer timer;

  IdleShutdown(Duration timeout, BooleanSupplier isBusy, Runnable exitAction) {
    this.timeout = timeout;
    this.isBusy = isBusy;
    this.exitAction = exitAction;
  }

  void setBackground(boolean isBackground) {
    if (timer != null) {
      timer.cancel();
    }
    if (isBackground) {
      timer = new Timer("idle-shutdown", true);
      timer.schedule(new IdleCheck(), timeout.toMillis(), timeout.toMillis());
    }
  }

  private final class IdleCheck extends TimerTask {
    @Override
    public void run() {
      if (!isBusy.getAsBoolean()) {
        cancel();
        exitAction.run();
      }
    }
  }
}
