package dev.cortado.host;

import com.google.gson.Gson;
import com.google.gson.JsonArray;
import java.nio.file.Path;

/** The positional parameters of one call. */
record Params(Gson gson, JsonArray values) {
  <T> T getValue(int index, Class<T> type) {
    return gson.fromJson(values.get(index), type);
  }

  String getString(int index) {
    return getValue(index, String.class);
  }

  Path getPath(int index) {
    return Path.of(getString(index));
  }
}
