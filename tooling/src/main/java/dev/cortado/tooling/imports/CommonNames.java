package dev.cortado.tooling.imports;

import java.io.IOException;
import java.io.InputStream;
import java.io.UncheckedIOException;
import java.nio.charset.StandardCharsets;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import javax.lang.model.element.VariableElement;

/** The JDK classes, members and keywords that everyday programs use most. */
public final class CommonNames {
  private static final Map<String, Double> WEIGHTS_BY_NAME = readWeights();

  private CommonNames() {}

  /** Returns 0.5 to 1 for a common name, and 0 for any other. A class's name is qualified. */
  public static double getWeight(String name) {
    return WEIGHTS_BY_NAME.getOrDefault(name, 0.0);
  }

  /** Returns the total weight of the types of {@code parameters}. */
  public static double getTypeWeight(List<? extends VariableElement> parameters) {
    return parameters.stream()
        .mapToDouble(parameter -> getWeight(parameter.asType().toString()))
        .sum();
  }

  /** Each paragraph of the resource is one list, with its most common name first. */
  private static Map<String, Double> readWeights() {
    try (InputStream input = CommonNames.class.getResourceAsStream("common-names.txt")) {
      Map<String, Double> weights = new HashMap<>();
      for (String list :
          new String(input.readAllBytes(), StandardCharsets.UTF_8).split("\n\r?\n")) {
        String[] names = list.strip().split("\\s+");
        for (int rank = 0; rank < names.length; rank++) {
          weights.putIfAbsent(names[rank], 1 - 0.5 * rank / names.length);
        }
      }
      return weights;
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }
}
