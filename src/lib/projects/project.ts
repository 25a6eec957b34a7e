import { z } from 'zod';
import { createUuid } from '../createUuid';
import { joinPath } from '../paths';

export const DEFAULT_LANGUAGE_LEVEL = 9;
export const BUILD_TYPES = ['plain', 'maven', 'gradle'] as const;

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  rootPath: z.string(),
  buildType: z.enum(BUILD_TYPES),
  mainClass: z.string().nullable(),
  createdAt: z.iso.datetime(),
  lastOpenedAt: z.iso.datetime(),
  gitRemote: z.string().nullable(),
  currentRef: z.string().nullable(),
  /** The directory of the build file, relative to `rootPath`. */
  buildRoot: z.string(),
  languageLevel: z.int(),
  /** The program's command line, as the user typed it. */
  programArguments: z.string(),
  /** Source files that the user left out of the build, relative to `rootPath`. */
  excludedPaths: z.array(z.string()),
  allowAnnotationProcessors: z.boolean(),
});

export type Project = z.infer<typeof projectSchema>;
export type BuildType = Project['buildType'];

export type ProjectFields = Pick<Project, 'name' | 'buildType'> & Partial<Project>;

/** Returns the record of the directory `fields.name` in `projectsDirectory`, with defaults for other fields. */
export function createProjectRecord(projectsDirectory: string, fields: ProjectFields): Project {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    mainClass: null,
    createdAt: now,
    lastOpenedAt: now,
    gitRemote: null,
    currentRef: null,
    buildRoot: '',
    languageLevel: DEFAULT_LANGUAGE_LEVEL,
    programArguments: '',
    excludedPaths: [],
    allowAnnotationProcessors: false,
    ...fields,
    rootPath: joinPath(projectsDirectory, fields.name),
  };
}
