package dev.cortado.tooling.files;

import com.google.gson.annotations.SerializedName;
import java.util.Objects;

/**
 * One entry of the file index.
 *
 * @param path project-relative; empty for the project root
 * @param mtime in milliseconds since the epoch
 * @param hash changes whenever a file's content does; empty for a directory or a symbolic link
 * @param linkTarget the project-relative target of a symbolic link, and otherwise null
 */
public record FileNode(
    String path, Kind kind, long size, long mtime, String hash, String linkTarget) {
  /** A symbolic link is a {@code FILE}, whatever its target. */
  public enum Kind {
    @SerializedName("file")
    FILE,
    @SerializedName("dir")
    DIRECTORY
  }

  public boolean isRegularFile() {
    return kind == Kind.FILE && linkTarget == null;
  }

  boolean hasSameContent(FileNode other) {
    return kind == other.kind
        && hash.equals(other.hash)
        && Objects.equals(linkTarget, other.linkTarget);
  }
}
