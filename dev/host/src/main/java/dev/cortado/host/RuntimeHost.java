package dev.cortado.host;

import dev.cortado.runtime.JavaRuntime;
import dev.cortado.runtime.RuntimeEvents;
import dev.cortado.runtime.install.ArchiveInstaller;
import dev.cortado.runtime.install.Installation;
import dev.cortado.runtime.install.Installer;
import dev.cortado.runtime.jvm.SignalSender;
import java.io.FileDescriptor;
import java.io.FileOutputStream;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import java.util.ResourceBundle;

/** Stands in for the Android app's process: it runs the supervisor on the workstation's JDK. */
public final class RuntimeHost {
  private RuntimeHost() {}

  /**
   * Takes the storage directory, the CDS directory, and either the tooling jar, to run it on this
   * JDK, or the output directory of {@code scripts/packageRuntime.ts}, to install it as a phone
   * does.
   */
  public static void main(String[] arguments) throws IOException {
    Path storageDirectory = Path.of(arguments[0]);
    Path source = Path.of(arguments[2]);
    RuntimeEvents events = new RuntimeEvents();
    JavaRuntime runtime =
        new JavaRuntime(
            storageDirectory,
            Path.of(arguments[1]),
            Files.isDirectory(source)
                ? createPackageInstaller(source, storageDirectory, events)
                : createWorkstationInstaller(source),
            RuntimeHost::sendSignal,
            RuntimeHost::findDescendants,
            events);
    Runtime.getRuntime().addShutdownHook(new Thread(() -> killChildren(runtime)));

    JsonLinesServer server = new JsonLinesServer(new FileOutputStream(FileDescriptor.out));
    events.addListener(event -> server.sendNotification("onEvent", event));
    HostMethods.registerMethods(server, runtime);
    server.serveUntilEof(System.in);
    System.exit(0);
  }

  private static Installer createWorkstationInstaller(Path toolingJar) {
    Path javaHome = Path.of(System.getProperty("java.home"));
    Path mavenHome = Path.of(ResourceBundle.getBundle("host").getString("mavenHome"));
    return () -> new Installation(javaHome, toolingJar, mavenHome, Map.of());
  }

  private static Installer createPackageInstaller(
      Path packageDirectory, Path storageDirectory, RuntimeEvents events) {
    return new ArchiveInstaller(
        name -> Files.newInputStream(packageDirectory.resolve("assets").resolve(name)),
        storageDirectory.resolve("runtime"),
        packageDirectory.resolve("jniLibs/arm64-v8a"),
        events::onExtractionProgress);
  }

  /** Android ends an app's child processes together with the app. */
  private static void killChildren(JavaRuntime runtime) {
    runtime.programs.killAllPrograms();
    List<ProcessHandle> children = ProcessHandle.current().children().toList();
    ProcessHandle.current().descendants().forEach(ProcessHandle::destroyForcibly);
    children.forEach(child -> child.onExit().join());
  }

  private static void sendSignal(int pid, int signal) {
    ProcessHandle.of(pid)
        .ifPresent(
            signal == SignalSender.SIGKILL
                ? ProcessHandle::destroyForcibly
                : ProcessHandle::destroy);
  }

  private static List<Integer> findDescendants(int pid) {
    return ProcessHandle.of(pid).stream()
        .flatMap(ProcessHandle::descendants)
        .map(descendant -> Math.toIntExact(descendant.pid()))
        .toList();
  }
}
