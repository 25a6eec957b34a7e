package dev.cortado.tooling.git;

import dev.cortado.tooling.git.Cloner.CloneParams;
import dev.cortado.tooling.git.Remotes.TransferParams;
import dev.cortado.tooling.git.WorkingTree.Identity;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.RpcServer.NoParams;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.ProjectModule;
import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.nio.file.Path;
import java.util.List;
import java.util.Set;
import java.util.concurrent.ExecutorService;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Repository;

/** The {@code git/*} requests. They run one at a time, on a thread that no other feature uses. */
public final class GitMethods {
  record RefParams(String refName, Set<String> discardedPaths) {}

  record FastForwardParams(Set<String> discardedPaths) {}

  record BranchParams(String name, boolean resetsPreviousBranch) {}

  record DiffParams(String path) {}

  record DiscardParams(Set<String> paths) {}

  record CommitParams(Set<String> paths, String message, Identity identity) {}

  record RemoteParams(String url) {}

  private interface Query<P> {
    Object runQuery(Repository repository, P params, RequestContext request) throws Exception;
  }

  private interface Command<P> {
    void runCommand(Repository repository, P params, RequestContext request) throws Exception;
  }

  private final ExecutorService executor = Workers.createSerialExecutor("git");
  private final RpcServer rpc;
  private final Workspace workspace;
  private boolean hasDeletedStaleFiles;

  private GitMethods(RpcServer rpc, Workspace workspace) {
    this.rpc = rpc;
    this.workspace = workspace;
  }

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    GitMethods methods = new GitMethods(rpc, workspace);
    methods.registerSetup();
    methods.registerQueries();
    methods.registerCommands();
  }

  private void registerSetup() {
    rpc.onRequest("git/clone", CloneParams.class, executor, Cloner::cloneRepository);
    rpc.onRequest(
        "git/prepareClone",
        NoParams.class,
        executor,
        (params, request) -> {
          CloneWarmUp.cloneTemporaryRepository();
          CloneWarmUp.loadTrustStore();
          return null;
        });
    rpc.onRequest(
        "git/init",
        NoParams.class,
        executor,
        (params, request) -> {
          Repositories.createRepository(workspace.getRoot());
          return null;
        });
    rpc.onRequest(
        "git/rollBackCheckout", NoParams.class, executor, (params, request) -> rollBackCheckout());
    workspace.onModelChange(model -> executor.execute(this::excludeBuildOutput));
  }

  private void registerQueries() {
    onQuery(
        "git/status",
        NoParams.class,
        (repository, params, request) -> {
          excludeBuildOutput();
          return RepositoryStatus.readStatus(repository);
        });
    onQuery(
        "git/refs", NoParams.class, (repository, params, request) -> Branches.listRefs(repository));
    onQuery(
        "git/conflicts",
        RefParams.class,
        (repository, params, request) -> Checkouts.findConflicts(repository, params.refName()));
    onQuery(
        "git/diff",
        DiffParams.class,
        (repository, params, request) -> FileDiff.computeDiff(repository, params.path()));
  }

  private void registerCommands() {
    onCommand("git/fetch", TransferParams.class, Remotes::fetchRefs);
    onCommand("git/push", TransferParams.class, Remotes::pushBranch);
    onCommand(
        "git/setRemoteUrl",
        RemoteParams.class,
        (repository, params, request) -> Remotes.setRemoteUrl(repository, params.url()));
    onCommand(
        "git/checkout",
        RefParams.class,
        (repository, params, request) ->
            Checkouts.checkOutRef(repository, params.refName(), params.discardedPaths()));
    onCommand(
        "git/fastForward",
        FastForwardParams.class,
        (repository, params, request) ->
            Checkouts.fastForwardBranch(repository, params.discardedPaths()));
    onCommand(
        "git/createBranch",
        BranchParams.class,
        (repository, params, request) -> {
          if (params.resetsPreviousBranch()) {
            Branches.moveCommitsToBranch(repository, params.name());
          } else {
            Branches.createBranch(repository, params.name());
          }
        });
    onCommand(
        "git/discard",
        DiscardParams.class,
        (repository, params, request) -> WorkingTree.discardChanges(repository, params.paths()));
    onCommand(
        "git/commit",
        CommitParams.class,
        (repository, params, request) ->
            WorkingTree.commitChanges(
                repository, params.paths(), params.message(), params.identity()));
  }

  private <P> void onCommand(String method, Class<P> paramsType, Command<P> command) {
    onQuery(
        method,
        paramsType,
        (repository, params, request) -> {
          command.runCommand(repository, params, request);
          return null;
        });
  }

  private <P> void onQuery(String method, Class<P> paramsType, Query<P> query) {
    rpc.onRequest(
        method,
        paramsType,
        executor,
        (params, request) -> {
          try (Repository repository = openRepository()) {
            return query.runQuery(repository, params, request);
          } catch (Exception failure) {
            throw GitFailures.translateFailure(failure);
          }
        });
  }

  /** The app sends this for each project that it opens, so JGit loads only if there is work. */
  private boolean rollBackCheckout() throws IOException, GitAPIException {
    if (!CheckoutJournal.hasJournal(workspace.getRoot())) {
      return false;
    }
    try (Repository repository = openRepository()) {
      return CheckoutJournal.rollBackCheckout(repository);
    }
  }

  private Repository openRepository() throws IOException {
    Path root = workspace.getRoot();
    if (!hasDeletedStaleFiles && Repositories.hasRepository(root)) {
      StaleFiles.deleteStaleFiles(root);
      hasDeletedStaleFiles = true;
    }
    return Repositories.openRepository(root);
  }

  /** A failure is only logged: the status must remain readable on a full disk. */
  private void excludeBuildOutput() {
    if (!Repositories.hasRepository(workspace.getRoot())) {
      return;
    }
    List<String> moduleDirectories =
        workspace.findModel().stream()
            .flatMap(model -> model.modules().stream())
            .map(ProjectModule::directory)
            .toList();
    try {
      ExcludeFile.excludeBuildOutput(workspace.getRoot(), moduleDirectories);
    } catch (IOException failure) {
      failure.printStackTrace();
    }
  }
}
