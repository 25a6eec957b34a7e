package dev.cortado.tooling.javac;

import java.nio.charset.StandardCharsets;
import java.util.zip.CRC32;
import java.util.zip.CRC32C;

/** 64-bit hashes for change detection, from two checksums that the processor computes. */
public final class Hashes {
  private Hashes() {}

  public static long hashBytes(byte[] bytes) {
    CRC32 high = new CRC32();
    CRC32C low = new CRC32C();
    high.update(bytes);
    low.update(bytes);
    return high.getValue() << Integer.SIZE | low.getValue();
  }

  public static long hashText(String text) {
    return hashBytes(text.getBytes(StandardCharsets.UTF_8));
  }
}
