package dev.cortado.tooling.layout;

import java.util.List;

/**
 * The builds in a directory, and its layout as a plain project. Paths are relative to it.
 *
 * @param buildRoots the outermost directories that have a build file
 * @param moduleDirectories the directories whose sources compile apart from the others
 * @param processorJars the members of {@code libraryJars} that register an annotation processor
 */
record ProjectLayout(
    List<BuildRoot> buildRoots,
    List<String> moduleDirectories,
    List<String> sourceRoots,
    List<String> testSourceRoots,
    List<String> resourceRoots,
    List<String> libraryJars,
    List<String> processorJars) {
  record BuildRoot(String buildRoot, String buildType) {}
}
