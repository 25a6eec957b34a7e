package dev.cortado.tooling.testing.runner;

import dev.cortado.tooling.testing.runner.ReportWriter.Node;
import java.lang.reflect.Method;
import java.lang.reflect.Modifier;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.stream.Stream;
import junit.framework.TestCase;
import org.junit.ComparisonFailure;
import org.junit.Test;
import org.junit.runner.Description;
import org.junit.runner.JUnitCore;
import org.junit.runner.Request;
import org.junit.runner.RunWith;
import org.junit.runner.Runner;
import org.junit.runner.manipulation.Filter;
import org.junit.runner.manipulation.NoTestsRemainException;
import org.junit.runner.notification.Failure;
import org.junit.runner.notification.RunListener;

/** Runs tests with JUnit 4 alone, so that such a project needs no JUnit Platform artifact. */
final class JUnit4Runner extends RunListener {
  private final ReportWriter report;
  private final Map<Description, String> idsByDescription = new HashMap<>();
  private final Set<Description> finishedDescriptions = new HashSet<>();

  private JUnit4Runner(ReportWriter report) {
    this.report = report;
  }

  static void runTests(List<TestSelector> selectors, ReportWriter report)
      throws ClassNotFoundException {
    for (String className : selectors.stream().map(TestSelector::className).distinct().toList()) {
      Class<?> type = Class.forName(className, false, JUnit4Runner.class.getClassLoader());
      if (isTestClass(type)) {
        new JUnit4Runner(report).runClass(type, new SelectorFilter(selectors));
      }
    }
  }

  @Override
  public void testStarted(Description test) {
    report.markStarted(getId(test));
  }

  @Override
  public void testFailure(Failure failure) {
    if (finishedDescriptions.add(failure.getDescription())) {
      report.markFailed(getId(failure.getDescription()), expandComparison(failure.getException()));
    }
  }

  @Override
  public void testAssumptionFailure(Failure failure) {
    finishedDescriptions.add(failure.getDescription());
    report.markSkipped(getId(failure.getDescription()), failure.getMessage());
  }

  @Override
  public void testIgnored(Description test) {
    report.markSkipped(getId(test), null);
  }

  @Override
  public void testFinished(Description test) {
    if (finishedDescriptions.add(test)) {
      report.markPassed(getId(test));
    }
  }

  private void runClass(Class<?> type, Filter filter) {
    Runner runner = Request.aClass(type).getRunner();
    try {
      filter.apply(runner);
    } catch (NoTestsRemainException noSelectedMethod) {
      return;
    }
    addTree(runner.getDescription(), null);
    JUnitCore core = new JUnitCore();
    core.addListener(this);
    core.run(runner);
  }

  /** A custom runner can report a test that its description did not list. */
  private String getId(Description test) {
    if (!idsByDescription.containsKey(test)) {
      addTree(test, null);
    }
    return idsByDescription.get(test);
  }

  private void addTree(Description test, String parentId) {
    String id = parentId + "/" + test.getDisplayName();
    idsByDescription.put(test, id);
    TestSelector selector =
        test.getTestClass() == null
            ? null
            : new TestSelector(test.getClassName(), getMethodName(test));
    report.addNode(new Node(id, parentId, getName(test), test.isTest(), selector));
    test.getChildren().forEach(child -> addTree(child, id));
  }

  private static String getName(Description test) {
    if (test.getMethodName() != null) {
      return test.getMethodName();
    }
    return test.getTestClass() == null
        ? test.getDisplayName()
        : test.getTestClass().getSimpleName();
  }

  /** Removes the suffix of a parameterized test, as in {@code adds[0]}. */
  private static String getMethodName(Description test) {
    return test.getMethodName() == null ? null : test.getMethodName().split("\\[", 2)[0];
  }

  /** ComparisonFailure's message abbreviates both strings and brackets their difference. */
  private static Throwable expandComparison(Throwable failure) {
    if (!(failure instanceof ComparisonFailure comparison)) {
      return failure;
    }
    String ownMessage = failure.getMessage().split("expected:", 2)[0];
    AssertionError expanded =
        new AssertionError(
            "%sexpected:<%s> but was:<%s>"
                .formatted(ownMessage, comparison.getExpected(), comparison.getActual()));
    expanded.setStackTrace(failure.getStackTrace());
    return expanded;
  }

  /** A non-public test method counts too, so that JUnit reports the mistake. */
  private static boolean isTestClass(Class<?> type) {
    Stream<Method> methods =
        Stream.concat(Stream.of(type.getMethods()), Stream.of(type.getDeclaredMethods()));
    return !Modifier.isAbstract(type.getModifiers())
        && (type.isAnnotationPresent(RunWith.class)
            || TestCase.class.isAssignableFrom(type)
            || methods.anyMatch(method -> method.isAnnotationPresent(Test.class)));
  }

  private static final class SelectorFilter extends Filter {
    private final List<TestSelector> selectors;

    SelectorFilter(List<TestSelector> selectors) {
      this.selectors = selectors;
    }

    @Override
    public boolean shouldRun(Description test) {
      return test.isSuite()
          || TestSelector.isSelected(selectors, test.getClassName(), getMethodName(test));
    }

    @Override
    public String describe() {
      return selectors.toString();
    }
  }
}
