package dev.cortado.tooling.maven;

import java.util.List;
import org.apache.maven.model.Dependency;
import org.apache.maven.model.Model;

/**
 * One module's effective model.
 *
 * @param missingPoms the parents and BOMs that are not in the cache, without which it is incomplete
 */
record EffectivePom(Model model, List<Dependency> missingPoms) {}
