package dev.cortado.tooling.testing.runner;

import java.util.List;

/**
 * Selects the tests of a class, or those of its methods with one name.
 *
 * @param className a binary name
 * @param methodName null for the whole class
 */
public record TestSelector(String className, String methodName) {
  static TestSelector parseLine(String line) {
    String[] names = line.split("#", 2);
    return new TestSelector(names[0], names.length == 2 ? names[1] : null);
  }

  public String formatLine() {
    return methodName == null ? className : className + "#" + methodName;
  }

  /**
   * Returns whether to run a test that a framework found through the classes of {@code selectors}.
   */
  static boolean isSelected(List<TestSelector> selectors, String className, String methodName) {
    if (selectors.stream().anyMatch(selector -> selector.className.equals(className))) {
      return selectors.stream().anyMatch(selector -> selector.matchesTest(className, methodName));
    }
    // Nested classes and the members of a suite come with a whole class.
    return selectors.stream().anyMatch(selector -> selector.methodName == null);
  }

  private boolean matchesTest(String testClassName, String testMethodName) {
    return className.equals(testClassName)
        && (methodName == null || methodName.equals(testMethodName));
  }
}
