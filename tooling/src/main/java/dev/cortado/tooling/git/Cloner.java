package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.RequestContext;
import java.nio.file.Path;
import java.util.List;
import java.util.Set;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import org.eclipse.jgit.api.CloneCommand;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.Ref;
import org.eclipse.jgit.lib.Repository;

/** Clones into a staging directory, which the app then moves or deletes. */
final class Cloner {
  /**
   * The params of {@code git/clone}.
   *
   * @param refNames the first of these branches or tags that exists is checked out; empty for the
   *     default branch. A browser link does not say where the name ends and a file path begins.
   */
  record CloneParams(
      String url,
      List<String> refNames,
      String directory,
      GitCredential credential,
      long reservedBytes) {}

  private Cloner() {}

  static Head cloneRepository(CloneParams params, RequestContext request) throws Exception {
    Path root = Path.of(params.directory());
    Transfer transfer = new Transfer(request, params.credential());
    CloneCommand command = Repositories.createCloneCommand(root).setURI(params.url());
    String refName = params.refNames().isEmpty() ? Constants.HEAD : resolveRef(params, transfer);
    command.setBranch(refName);
    command.setProgressMonitor(new TransferMonitor(request, root, params.reservedBytes()));
    try (Git git = transfer.callCommand(command)) {
      Repository repository = git.getRepository();
      if (repository.resolve(Constants.HEAD) == null) {
        Branches.linkHead(repository, Repositories.INITIAL_BRANCH);
      }
      Head.recordCheckedOutRef(repository, refName);
      return Head.readHead(repository);
    }
  }

  private static String resolveRef(CloneParams params, Transfer transfer) throws Exception {
    Set<String> advertisedNames =
        transfer
            .callCommand(
                Git.lsRemoteRepository().setRemote(params.url()).setHeads(true).setTags(true))
            .stream()
            .map(Ref::getName)
            .collect(Collectors.toSet());
    String requestedName = params.refNames().get(0);
    return params.refNames().stream()
        .flatMap(name -> Stream.of(Constants.R_HEADS + name, Constants.R_TAGS + name))
        .filter(advertisedNames::contains)
        .findFirst()
        .orElseThrow(() -> Branches.createRefNotFoundFailure(requestedName));
  }
}
