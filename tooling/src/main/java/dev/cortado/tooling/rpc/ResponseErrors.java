package dev.cortado.tooling.rpc;

import java.util.Locale;
import java.util.Map;
import java.util.concurrent.CompletionException;
import java.util.concurrent.ExecutionException;
import org.eclipse.lsp4j.jsonrpc.ResponseErrorException;
import org.eclipse.lsp4j.jsonrpc.messages.ResponseError;
import org.eclipse.lsp4j.jsonrpc.messages.ResponseErrorCode;

/** Converts a handler's exception to a JSON-RPC error whose data holds a stable code. */
public final class ResponseErrors {
  private ResponseErrors() {}

  static ResponseError convertException(Throwable exception) {
    if (exception instanceof CompletionException || exception instanceof ExecutionException) {
      return convertException(exception.getCause());
    }
    if (exception instanceof ResponseErrorException protocolFailure) {
      return protocolFailure.getResponseError();
    }
    if (exception instanceof ToolingException failure) {
      return createError(
          ResponseErrorCode.RequestFailed,
          failure.getCode(),
          failure.getMessage(),
          failure.getDetails());
    }
    if (isStorageFull(exception)) {
      return createError(
          ResponseErrorCode.RequestFailed, "LOW_STORAGE", exception.toString(), Map.of());
    }
    if (exception instanceof OutOfMemoryError || exception.getCause() instanceof OutOfMemoryError) {
      return createError(
          ResponseErrorCode.RequestFailed, "OUT_OF_MEMORY", exception.toString(), Map.of());
    }
    exception.printStackTrace();
    return createError(
        ResponseErrorCode.InternalError, "INTERNAL_ERROR", exception.toString(), Map.of());
  }

  /** Java has no exception type for ENOSPC or EDQUOT, only the C library's messages. */
  public static boolean isStorageFull(Throwable exception) {
    for (Throwable cause = exception; cause != null; cause = cause.getCause()) {
      String message = String.valueOf(cause.getMessage()).toLowerCase(Locale.ROOT);
      if (message.contains("no space left on device") || message.contains("quota exceeded")) {
        return true;
      }
    }
    return false;
  }

  private static ResponseError createError(
      ResponseErrorCode protocolCode, String code, String message, Map<String, ?> details) {
    return new ResponseError(protocolCode, message, Map.of("code", code, "details", details));
  }
}
