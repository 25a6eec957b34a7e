package dev.cortado.tooling.javac;

import java.nio.charset.StandardCharsets;
import java.util.zip.CRC32;
import java.util.zip.CRC32C;

/** 64-bit hashes for change detection, from two checksums that the processor computes. */
public final class Hashes {
  private static final long GOLDEN_RATIO = 0x9E3779B97F4A7C15L;

  private Hashes() {}

  public static long hashBytes(byte[] bytes) {
    CRC32 high = new CRC32();
    CRC32C low = new CRC32C();
    high.update(bytes);
    low.update(bytes);
    return high.getValue() << Integer.SIZE | low.getValue();
  }

  /** Returns a hash of the ordered pair. */
  public static long combineHashes(long first, long second) {
    return Long.rotateLeft(first * GOLDEN_RATIO, Integer.SIZE - 1) + second;
  }

  public static long hashText(String text) {
    return hashBytes(text.getBytes(StandardCharsets.UTF_8));
  }
}
