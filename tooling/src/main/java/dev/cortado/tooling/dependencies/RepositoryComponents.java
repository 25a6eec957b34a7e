package dev.cortado.tooling.dependencies;

import java.util.List;
import org.apache.maven.model.Model;
import org.apache.maven.model.building.DefaultModelProcessor;
import org.apache.maven.model.io.DefaultModelReader;
import org.apache.maven.model.superpom.DefaultSuperPomProvider;
import org.apache.maven.repository.internal.ArtifactDescriptorUtils;
import org.eclipse.aether.RepositorySystemSession;
import org.eclipse.aether.impl.ArtifactDescriptorReader;
import org.eclipse.aether.repository.RemoteRepository;
import org.eclipse.aether.repository.RepositoryPolicy;
import org.eclipse.aether.spi.connector.checksum.ChecksumPolicy;
import org.eclipse.aether.spi.connector.checksum.ChecksumPolicyProvider;
import org.eclipse.aether.supplier.RepositorySystemSupplier;
import org.eclipse.aether.transfer.TransferResource;

/** Maven Resolver's object graph. It is created on first use, so plain projects never load it. */
final class RepositoryComponents extends RepositorySystemSupplier {
  static final RepositoryComponents INSTANCE = createInstance();
  static final List<RemoteRepository> SUPER_POM_REPOSITORIES = readSuperPomRepositories();

  private static RepositoryComponents createInstance() {
    RepositoryComponents components = new RepositoryComponents();
    // The supplier creates components lazily and without locking.
    components.get();
    return components;
  }

  private static List<RemoteRepository> readSuperPomRepositories() {
    Model superPom =
        new DefaultSuperPomProvider()
            .setModelProcessor(new DefaultModelProcessor().setModelReader(new DefaultModelReader()))
            .getSuperModel("4.0.0");
    return superPom.getRepositories().stream()
        .map(ArtifactDescriptorUtils::toRemoteRepository)
        .toList();
  }

  @Override
  protected ArtifactDescriptorReader createArtifactDescriptorReader() {
    return new DescriptorReader(super.createArtifactDescriptorReader());
  }

  @Override
  protected ChecksumPolicyProvider createChecksumPolicyProvider() {
    return new MandatoryChecksums(super.createChecksumPolicyProvider());
  }

  /** Requires a matching checksum from every repository but a directory, whatever a POM says. */
  private record MandatoryChecksums(ChecksumPolicyProvider delegate)
      implements ChecksumPolicyProvider {
    @Override
    public ChecksumPolicy newChecksumPolicy(
        RepositorySystemSession session,
        RemoteRepository repository,
        TransferResource resource,
        String declaredPolicy) {
      boolean isDirectory = repository.getProtocol().equals("file");
      String policy = isDirectory ? declaredPolicy : RepositoryPolicy.CHECKSUM_POLICY_FAIL;
      return delegate.newChecksumPolicy(session, repository, resource, policy);
    }

    @Override
    public String getEffectiveChecksumPolicy(
        RepositorySystemSession session, String firstPolicy, String secondPolicy) {
      return delegate.getEffectiveChecksumPolicy(session, firstPolicy, secondPolicy);
    }
  }
}
