import type { BuildModule, BuildSettings, Resolution } from '@/lib/build/buildModel';
import type { DeclaredModule } from '@/lib/build/declaredModule';
import { defineNotification, defineRequest } from '../rpc/protocol';

/** `homeDirectory` holds `.m2/settings.xml` and the cache. */
type CacheParams<Params> = Params & { homeDirectory: string };

type MavenParams = CacheParams<{ buildRoot: string }>;
type ModuleParams = CacheParams<{ modules: DeclaredModule[] }>;

interface MavenBuild {
  settings: BuildSettings;
  resolution: Resolution;
}

/** `offline` reads only the cache. `download` reports each `DownloadPhase` as a progress task. */
export type ResolveMode = 'offline' | 'download';
export type DownloadPhase = 'descriptors' | 'libraries' | 'sources';

export const resolveMavenRequests = {
  offline: defineRequest<MavenParams, MavenBuild>('maven/resolveOffline'),
  download: defineRequest<MavenParams, MavenBuild>('maven/resolve'),
};

export const resolveModulesRequests = {
  offline: defineRequest<ModuleParams, Resolution>('dependencies/resolveOffline'),
  download: defineRequest<ModuleParams, Resolution>('dependencies/resolve'),
};

/** Returns the versions in Maven Central's `maven-metadata.xml`, highest first. */
export const listVersionsRequest = defineRequest<
  CacheParams<{ groupId: string; artifactId: string }>,
  string[]
>('dependencies/listVersions');

export const configureProjectNotification = defineNotification<{
  modules: BuildModule[];
  languageLevel: number;
  excludedPaths: string[];
  allowAnnotationProcessors: boolean;
}>('project/configure');
