package dev.cortado.tooling.maven;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Arrays;
import java.util.List;
import java.util.Objects;
import java.util.Properties;
import java.util.regex.Pattern;

/**
 * The properties and profiles that {@code mvn} would start with, {@code .mvn/maven.config}
 * included.
 */
record MavenConfig(
    Properties systemProperties, Properties userProperties, List<String> activeProfileIds) {
  private static final Pattern COMMENT = Pattern.compile("(?m)^\\s*#.*");
  private static final Pattern PROPERTY_OPTION =
      Pattern.compile("(?<![\\w-])-D\\s*([^\\s=]+)(?:=(\\S*))?");
  private static final Pattern PROFILES_OPTION = Pattern.compile("(?<![\\w-])-P\\s*(\\S+)");

  static MavenConfig readConfig(Path buildRoot) throws IOException {
    Properties systemProperties = new Properties();
    systemProperties.putAll(System.getProperties());
    System.getenv().forEach((name, value) -> systemProperties.setProperty("env." + name, value));
    systemProperties.setProperty("maven.multiModuleProjectDirectory", buildRoot.toString());

    Path configFile = buildRoot.resolve(".mvn/maven.config");
    String options =
        Files.isRegularFile(configFile)
            ? COMMENT.matcher(Files.readString(configFile)).replaceAll("")
            : "";
    Properties userProperties = new Properties();
    PROPERTY_OPTION
        .matcher(options)
        .results()
        .forEach(
            option ->
                userProperties.setProperty(
                    option.group(1), Objects.requireNonNullElse(option.group(2), "true")));
    List<String> profileIds =
        PROFILES_OPTION
            .matcher(options)
            .results()
            .flatMap(option -> Arrays.stream(option.group(1).split(",")))
            .toList();
    return new MavenConfig(systemProperties, userProperties, profileIds);
  }
}
