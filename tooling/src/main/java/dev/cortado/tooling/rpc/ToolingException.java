package dev.cortado.tooling.rpc;

import java.util.Map;

/** A failure with a stable {@code code}. The app translates it and interpolates {@code details}. */
public final class ToolingException extends RuntimeException {
  private static final long serialVersionUID = 1L;

  private final String code;
  private final transient Map<String, ?> details;

  public ToolingException(String code, String message) {
    this(code, message, Map.of());
  }

  public ToolingException(String code, String message, Map<String, ?> details) {
    super(message);
    this.code = code;
    this.details = details;
  }

  public String getCode() {
    return code;
  }

  public Map<String, ?> getDetails() {
    return details;
  }
}
