package dev.cortado.tooling.maven;

import java.io.ByteArrayInputStream;
import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.InputStream;
import java.net.URI;
import org.apache.maven.model.Dependency;
import org.apache.maven.model.Model;
import org.apache.maven.model.building.ModelSource2;
import org.apache.maven.model.io.xpp3.MavenXpp3Writer;

/** A POM that has only the coordinates of {@code reference}. */
record EmptyPomSource(Dependency reference) implements ModelSource2 {
  private static final URI LOCATION = URI.create("urn:cortado:missing-pom");

  @Override
  public InputStream getInputStream() throws IOException {
    Model model = new Model();
    model.setModelVersion("4.0.0");
    model.setGroupId(reference.getGroupId());
    model.setArtifactId(reference.getArtifactId());
    model.setVersion(reference.getVersion());
    model.setPackaging("pom");
    ByteArrayOutputStream output = new ByteArrayOutputStream();
    new MavenXpp3Writer().write(output, model);
    return new ByteArrayInputStream(output.toByteArray());
  }

  @Override
  public String getLocation() {
    return LOCATION.toString();
  }

  @Override
  public URI getLocationURI() {
    return LOCATION;
  }

  @Override
  public ModelSource2 getRelatedSource(String relativePath) {
    return null;
  }
}
