package dev.cortado.tooling.testing.runner;

import dev.cortado.tooling.testing.runner.ReportWriter.Node;
import java.util.List;
import org.junit.platform.engine.FilterResult;
import org.junit.platform.engine.TestExecutionResult;
import org.junit.platform.engine.TestSource;
import org.junit.platform.engine.discovery.DiscoverySelectors;
import org.junit.platform.engine.support.descriptor.ClassSource;
import org.junit.platform.engine.support.descriptor.MethodSource;
import org.junit.platform.launcher.PostDiscoveryFilter;
import org.junit.platform.launcher.TestExecutionListener;
import org.junit.platform.launcher.TestIdentifier;
import org.junit.platform.launcher.TestPlan;
import org.junit.platform.launcher.core.LauncherDiscoveryRequestBuilder;
import org.junit.platform.launcher.core.LauncherFactory;

/** Runs tests on the JUnit Platform, with whichever engines the class path holds. */
final class PlatformRunner implements TestExecutionListener {
  private final ReportWriter report;
  private TestPlan plan;

  private PlatformRunner(ReportWriter report) {
    this.report = report;
  }

  static void runTests(List<TestSelector> selectors, ReportWriter report) {
    LauncherDiscoveryRequestBuilder request = LauncherDiscoveryRequestBuilder.request();
    for (TestSelector selector : selectors) {
      request.selectors(DiscoverySelectors.selectClass(selector.className()));
    }
    // A method selector would need the method's parameter types.
    PostDiscoveryFilter methodFilter =
        test -> FilterResult.includedIf(isSelected(test.getSource().orElse(null), selectors));
    LauncherFactory.create()
        .execute(request.filters(methodFilter).build(), new PlatformRunner(report));
  }

  @Override
  public void testPlanExecutionStarted(TestPlan testPlan) {
    plan = testPlan;
    plan.getRoots().forEach(this::addTree);
  }

  @Override
  public void dynamicTestRegistered(TestIdentifier test) {
    addTree(test);
  }

  @Override
  public void executionStarted(TestIdentifier test) {
    report.markStarted(test.getUniqueId());
  }

  @Override
  public void executionSkipped(TestIdentifier test, String reason) {
    report.markSkipped(test.getUniqueId(), reason);
  }

  @Override
  public void executionFinished(TestIdentifier test, TestExecutionResult result) {
    Throwable failure = result.getThrowable().orElse(null);
    if (failure == null) {
      report.markPassed(test.getUniqueId());
    } else if (result.getStatus() == TestExecutionResult.Status.ABORTED) {
      report.markSkipped(test.getUniqueId(), failure.getMessage());
    } else {
      report.markFailed(test.getUniqueId(), failure);
    }
  }

  private void addTree(TestIdentifier test) {
    report.addNode(
        new Node(
            test.getUniqueId(),
            test.getParentId().orElse(null),
            test.getDisplayName(),
            test.isTest(),
            createSelector(test.getSource().orElse(null))));
    plan.getChildren(test).forEach(this::addTree);
  }

  private static boolean isSelected(TestSource source, List<TestSelector> selectors) {
    return !(source instanceof MethodSource method)
        || TestSelector.isSelected(selectors, method.getClassName(), method.getMethodName());
  }

  private static TestSelector createSelector(TestSource source) {
    if (source instanceof MethodSource method) {
      return new TestSelector(method.getClassName(), method.getMethodName());
    }
    return source instanceof ClassSource type ? new TestSelector(type.getClassName(), null) : null;
  }
}
