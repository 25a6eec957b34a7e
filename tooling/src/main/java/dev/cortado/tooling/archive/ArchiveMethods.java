package dev.cortado.tooling.archive;

import dev.cortado.tooling.archive.ArchiveExtractor.Limits;
import dev.cortado.tooling.git.ImportedRepository;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.nio.file.Path;
import java.util.concurrent.ExecutorService;

/** The {@code archive/*} requests. Their paths are absolute, so they need no open project. */
public final class ArchiveMethods {
  record ExtractParams(String archivePath, String directory, Limits limits) {}

  /** {@code projectDirectory} is the extraction directory, or a wrapping directory inside it. */
  record ExtractResult(String projectDirectory) {}

  record CreateParams(String directory, String archivePath) {}

  record CreateResult(int fileCount) {}

  private ArchiveMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    ExecutorService executor = Workers.createSerialExecutor("archive");
    rpc.onRequest("archive/extract", ExtractParams.class, executor, ArchiveMethods::extractProject);
    rpc.onRequest(
        "archive/create",
        CreateParams.class,
        executor,
        (params, request) ->
            new CreateResult(
                ArchiveWriter.writeArchive(
                    Path.of(params.directory()), Path.of(params.archivePath()), request)));
  }

  private static ExtractResult extractProject(ExtractParams params, RequestContext request)
      throws IOException {
    Path directory = Path.of(params.directory());
    new ArchiveExtractor(directory, params.limits(), request)
        .extractArchive(Path.of(params.archivePath()));
    Path projectDirectory = WrappingDirectories.findProjectDirectory(directory);
    ImportedRepository.sanitizeConfiguration(projectDirectory);
    return new ExtractResult(projectDirectory.toString());
  }
}
