package dev.cortado.tooling.workspace;

import java.util.List;

/**
 * One module of a project. Roots are project-relative, and class path entries are absolute.
 *
 * @param directory project-relative, and the module's identifier; empty for the project root
 * @param resourceRoots may repeat a source root, whose files other than Java sources are resources
 * @param moduleDependencies the {@code directory} of each module that this one uses, transitively
 * @param testClassPath null until the test dependencies are resolved
 * @param processorPath empty when annotation processors are looked up on the compile class path
 */
public record ProjectModule(
    String directory,
    List<String> sourceRoots,
    List<String> resourceRoots,
    List<String> testSourceRoots,
    List<String> testResourceRoots,
    List<String> moduleDependencies,
    List<String> compileClassPath,
    List<String> runtimeClassPath,
    List<String> testClassPath,
    List<String> processorPath) {}
