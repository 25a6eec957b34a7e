/** Where a JDK comes from, and what the system that runs it requires. */
export interface RuntimeTarget {
  packageNames: string[];
  /** The JDK, relative to the root that the packages install into. */
  javaHomePath: string;
  /** The shared libraries, relative to the same root. */
  libraryPath: string;
  /** The libraries that the system provides. Every other dependency is bundled. */
  systemLibraries: string[];
  /** The largest page size of the system's kernels. */
  pageSizeBytes: number;
}

const TERMUX_PREFIX = 'data/data/com.termux/files/usr';

export const TERMUX_REPOSITORY_URL = 'https://packages.termux.dev/apt/termux-main';

export const ANDROID_TARGET: RuntimeTarget = {
  packageNames: [
    'openjdk-21',
    'openjdk-21-source',
    'libandroid-shmem',
    'libc++',
    'libiconv',
    'libjpeg-turbo',
    'littlecms',
    'zlib',
  ],
  javaHomePath: `${TERMUX_PREFIX}/lib/jvm/java-21-openjdk`,
  libraryPath: `${TERMUX_PREFIX}/lib`,
  systemLibraries: [
    'libandroid.so',
    'libc.so',
    'libdl.so',
    'liblog.so',
    'libm.so',
    // Built by modules/java-runtime/android/src/main/cpp.
    'libandroid-spawn.so',
  ],
  pageSizeBytes: 16384,
};
