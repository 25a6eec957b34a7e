package dev.cortado.tooling.symbols;

import java.util.List;
import java.util.stream.Collectors;
import java.util.stream.IntStream;
import javax.lang.model.element.Element;
import javax.lang.model.element.Modifier;
import javax.lang.model.type.TypeKind;

/** The source of a method that overrides {@code method}. */
public record MethodStub(Member method, List<String> parameterNames) {
  /** Numbers the parameters if {@code parameterNames} is empty. */
  public MethodStub {
    if (parameterNames.isEmpty()) {
      int count = method.getParameterTypes().size();
      parameterNames = IntStream.range(0, count).mapToObj(index -> "arg" + index).toList();
    }
  }

  public String formatHeader(TypeNames typeNames) {
    String access =
        method.element().getModifiers().stream()
            .filter(modifier -> modifier == Modifier.PUBLIC || modifier == Modifier.PROTECTED)
            .map(modifier -> modifier + " ")
            .collect(Collectors.joining());
    return access + typeNames.formatMethodHeader(method, parameterNames);
  }

  /** Returns a body that calls the superclass's implementation, or throws if there is none. */
  public String formatStatement() {
    Element element = method.element();
    if (Symbols.isAbstract(element) || element.getEnclosingElement().getKind().isInterface()) {
      return "throw new UnsupportedOperationException(\"" + method.getName() + "\");";
    }
    String call = "super." + method.getName() + "(" + String.join(", ", parameterNames) + ");";
    return method.getValueType().getKind() == TypeKind.VOID ? call : "return " + call;
  }
}
