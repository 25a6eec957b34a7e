package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;

import com.sun.source.util.JavacTask;
import com.sun.source.util.Plugin;
import dev.cortado.tooling.TestServer;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.io.Writer;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Set;
import javax.annotation.processing.AbstractProcessor;
import javax.annotation.processing.Processor;
import javax.annotation.processing.RoundEnvironment;
import javax.annotation.processing.SupportedAnnotationTypes;
import javax.lang.model.element.TypeElement;
import org.junit.jupiter.api.Test;

class AnnotationProcessingTest extends ProjectTestBase {
  /** Generates a class that lists every deprecated class. */
  @SupportedAnnotationTypes("java.lang.Deprecated")
  public static final class RegistryProcessor extends AbstractProcessor {
    @Override
    public boolean process(Set<? extends TypeElement> annotations, RoundEnvironment round) {
      List<String> names =
          round.getElementsAnnotatedWith(Deprecated.class).stream()
              .map(Object::toString)
              .sorted()
              .toList();
      if (names.contains("Unsupported")) {
        throw new IllegalArgumentException("Class Unsupported cannot be registered");
      }
      if (!names.isEmpty()) {
        try (Writer writer = processingEnv.getFiler().createSourceFile("Registry").openWriter()) {
          writer.write("class Registry { static String names = \"" + names + "\"; }");
        } catch (IOException exception) {
          throw new UncheckedIOException(exception);
        }
      }
      return false;
    }
  }

  public static final class FailingPlugin implements Plugin {
    @Override
    public String getName() {
      return "failing";
    }

    @Override
    public boolean autoStart() {
      return true;
    }

    @Override
    public void init(JavacTask task, String... arguments) {
      throw new IllegalStateException("The plugin was started");
    }
  }

  private static final String MAIN =
      "public class Main { public static String VALUE = Registry.names; }";

  private Path createLibrary(Class<?> service, Class<?> provider) throws Exception {
    Path library = temporaryDirectory.resolve("library");
    TestServer.writeFile(library, "META-INF/services/" + service.getName(), provider.getName());
    String classFile = provider.getName().replace('.', '/') + ".class";
    Files.createDirectories(library.resolve(classFile).getParent());
    Files.copy(getJarOf(provider).resolve(classFile), library.resolve(classFile));
    return library;
  }

  private void writeRegistryProject(boolean allowsProcessors) throws Exception {
    project.setLibrary(createLibrary(Processor.class, RegistryProcessor.class), allowsProcessors);
    project.writeFile("src/A.java", "@Deprecated class A {}");
    project.writeFile("src/Main.java", MAIN);
  }

  @Test
  void runsNoProcessorUntilAllowed() throws Exception {
    writeRegistryProject(false);

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.cant.resolve.location");
  }

  @Test
  void startsNoPluginFromTheClassPath() throws Exception {
    project.setLibrary(createLibrary(Plugin.class, FailingPlugin.class), false);
    project.writeFile("src/A.java", "class A {}");

    assertThat(project.listBuildErrors()).isEmpty();
  }

  @Test
  void resolvesAGeneratedClassBeforeTheFirstBuild() throws Exception {
    writeRegistryProject(true);

    assertThat(project.openFile("src/Main.java", MAIN)).isEmpty();
  }

  @Test
  void givesAnAggregatingProcessorEveryFileAfterAnEdit() throws Exception {
    writeRegistryProject(true);
    project.buildSuccessfully();

    project.writeFile("src/B.java", "@Deprecated class B {}");

    assertThat(project.buildAndReadValue("Main")).isEqualTo("[A, B]");
  }

  @Test
  void removesAGeneratedClassWithItsAnnotation() throws Exception {
    writeRegistryProject(true);
    project.buildSuccessfully();

    project.writeFile("src/A.java", "class A {}");

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.cant.resolve.location");
  }

  @Test
  void reportsTheExceptionOfAProcessor() throws Exception {
    writeRegistryProject(true);

    assertThat(project.openFile("src/Unsupported.java", "@Deprecated class Unsupported {}"))
        .singleElement()
        .satisfies(error -> assertThat(error.message()).contains("cannot be registered"));
  }
}
