package dev.cortado.tooling.maven;

import java.util.Arrays;
import java.util.List;
import java.util.Objects;
import java.util.Optional;
import java.util.function.Predicate;
import java.util.stream.Stream;
import javax.lang.model.SourceVersion;
import org.apache.maven.model.Build;
import org.apache.maven.model.ConfigurationContainer;
import org.apache.maven.model.Dependency;
import org.apache.maven.model.Model;
import org.apache.maven.model.Plugin;
import org.apache.maven.model.PluginExecution;
import org.codehaus.plexus.util.xml.Xpp3Dom;

/** Reads what well-known plugins are configured to do, without running them. */
record PluginSettings(Model model) {
  /** Plugins that name the program's main class in their executions too. */
  private static final List<String> PACKAGING_PLUGINS =
      List.of(
          "maven-jar-plugin",
          "maven-shade-plugin",
          "maven-assembly-plugin",
          "spring-boot-maven-plugin");

  Optional<Integer> findLanguageLevel() {
    return Stream.of("release", "source")
        .flatMap(
            name ->
                Stream.concat(
                    streamCompilerElements(name).map(Xpp3Dom::getValue),
                    streamProperties("maven.compiler." + name)))
        .filter(Objects::nonNull)
        .map(level -> level.strip().replaceFirst("^1\\.", ""))
        .filter(level -> level.matches("\\d{1,2}"))
        .map(Integer::valueOf)
        .findFirst();
  }

  Optional<String> findMainClass() {
    // An execution of the exec plugin runs a step of the build, such as a code generator.
    Stream<Xpp3Dom> configurations =
        Stream.concat(
            streamConfigurations("exec-maven-plugin", execution -> false),
            PACKAGING_PLUGINS.stream()
                .flatMap(plugin -> streamConfigurations(plugin, execution -> true)));
    Stream<String> configured =
        configurations
            .flatMap(PluginSettings::streamDescendants)
            .filter(element -> element.getName().matches("mainClass|Main-Class"))
            .map(Xpp3Dom::getValue);
    return Stream.concat(configured, streamProperties("exec.mainClass", "start-class"))
        .filter(name -> name != null && SourceVersion.isName(name))
        .findFirst();
  }

  /** Returns the directories that the build helper plugin's {@code goal} adds. */
  Stream<String> streamAddedSources(String goal) {
    return streamConfigurations(
            "build-helper-maven-plugin", execution -> execution.getGoals().contains(goal))
        .flatMap(configuration -> Arrays.stream(configuration.getChildren("sources")))
        .flatMap(PluginSettings::streamValues);
  }

  /** Returns the compiler's {@code includes} or {@code excludes}. */
  List<String> listSourcePatterns(String name) {
    return streamCompilerElements(name).limit(1).flatMap(PluginSettings::streamValues).toList();
  }

  /** The version of a processor is null when dependency management provides it. */
  List<Dependency> listProcessors() {
    return streamCompilerElements("annotationProcessorPaths")
        .limit(1)
        .flatMap(list -> Arrays.stream(list.getChildren()))
        .map(PluginSettings::convertProcessor)
        .toList();
  }

  private static Dependency convertProcessor(Xpp3Dom element) {
    Dependency processor = new Dependency();
    processor.setGroupId(getChildValue(element, "groupId"));
    processor.setArtifactId(getChildValue(element, "artifactId"));
    processor.setVersion(getChildValue(element, "version"));
    processor.setClassifier(getChildValue(element, "classifier"));
    processor.setScope("compile");
    return processor;
  }

  private Stream<Xpp3Dom> streamCompilerElements(String name) {
    return streamConfigurations(
            "maven-compiler-plugin", execution -> execution.getId().equals("default-compile"))
        .flatMap(configuration -> Arrays.stream(configuration.getChildren(name)));
  }

  /** Returns the configurations of the plugin {@code artifactId}, the most specific first. */
  private Stream<Xpp3Dom> streamConfigurations(
      String artifactId, Predicate<PluginExecution> isRelevant) {
    Build build = model.getBuild();
    List<Plugin> managedPlugins =
        build.getPluginManagement() == null ? List.of() : build.getPluginManagement().getPlugins();
    return Stream.concat(build.getPlugins().stream(), managedPlugins.stream())
        .filter(plugin -> artifactId.equals(plugin.getArtifactId()))
        .flatMap(
            plugin ->
                Stream.concat(
                    plugin.getExecutions().stream().filter(isRelevant), Stream.of(plugin)))
        .map(ConfigurationContainer::getConfiguration)
        .filter(Objects::nonNull)
        .map(Xpp3Dom.class::cast);
  }

  private Stream<String> streamProperties(String... names) {
    return Arrays.stream(names).map(model.getProperties()::getProperty);
  }

  private static Stream<Xpp3Dom> streamDescendants(Xpp3Dom element) {
    return Arrays.stream(element.getChildren())
        .flatMap(child -> Stream.concat(Stream.of(child), streamDescendants(child)));
  }

  private static Stream<String> streamValues(Xpp3Dom list) {
    return Arrays.stream(list.getChildren()).map(Xpp3Dom::getValue).filter(Objects::nonNull);
  }

  private static String getChildValue(Xpp3Dom element, String name) {
    Xpp3Dom child = element.getChild(name);
    return child == null ? null : child.getValue();
  }
}
