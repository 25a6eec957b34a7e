package dev.cortado.tooling.javac;

import java.net.URL;
import java.util.Collections;
import java.util.Enumeration;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.JavaFileManager;

/** Keeps javac from searching the class path for plugins, which it would start without asking. */
class PluginBlockingFileManager extends ForwardingJavaFileManager<JavaFileManager> {
  private static final ClassLoader EMPTY_LOADER =
      new ClassLoader(null) {
        @Override
        public Enumeration<URL> getResources(String name) {
          return Collections.emptyEnumeration();
        }
      };

  PluginBlockingFileManager(JavaFileManager delegate) {
    super(delegate);
  }

  @Override
  public ClassLoader getClassLoader(Location location) {
    return EMPTY_LOADER;
  }
}
