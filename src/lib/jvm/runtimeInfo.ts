/** Absolute paths, not URIs. All of them exist and are on one file system. */
export interface RuntimeDirectories {
  /** Holds one directory per project. Other apps reach it through the DocumentsProvider. */
  projects: string;
  /** Private files that must persist, such as recovery files. */
  data: string;
  /** Private files that can be rebuilt. */
  cache: string;
  /** Unfinished work that is renamed into `projects`. Cleared at launch; use unique names. */
  staging: string;
  /** Every JVM's `user.home`. */
  home: string;
  /** Every JVM's `java.io.tmpdir`. Cleared at launch. */
  temporary: string;
}

/** Describes a prepared runtime. */
export interface RuntimeInfo {
  directories: RuntimeDirectories;
  javaHome: string;
  /** The JDK's feature version, such as 21, which is also the highest language level. */
  featureVersion: number;
  toolingJar: string;
  mavenHome: string;
  /** The device's IANA time zone identifier. */
  timeZone: string;
  /** The CDS archive of the JDK's core classes, or null until it has been created. */
  programCdsArchive: string | null;
  /** The CDS archive of javac, JShell and `toolingJar`, or null until it has been created. */
  serverCdsArchive: string | null;
}
