import type { Declaration, Rule } from '../Declaration';
import type { GradleProject } from '../GradleProject';

/** Blocks that configure other projects, or the build script itself. */
export const projectRules: Rule[] = [
  {
    pattern: /^allprojects$/,
    read: (declaration) =>
      readForEach(declaration, [declaration.project, ...listDescendants(declaration)]),
  },
  {
    pattern: /^subprojects$/,
    read: (declaration) => readForEach(declaration, listDescendants(declaration)),
  },
  {
    pattern: /^project$/,
    read(declaration) {
      const projectPath = declaration.getString();
      const project = projectPath === null ? undefined : declaration.build.findProject(projectPath);
      return project !== undefined && readForEach(declaration, [project]);
    },
  },
  { pattern: /^buildscript$/, read: readBuildscript },
];

function listDescendants({ build, project }: Declaration): GradleProject[] {
  return build.projects.filter(({ path }) => path.startsWith(`${project.path}:`));
}

async function readForEach(declaration: Declaration, projects: GradleProject[]): Promise<boolean> {
  for (const project of projects) {
    if (!(await declaration.readBlock('', project))) return false;
  }
  return true;
}

/** Only the properties of a `buildscript` block reach the project. The rest of it loads plugins. */
async function readBuildscript(declaration: Declaration): Promise<boolean> {
  for (const child of declaration.listChildren('')) {
    if (/^(ext|extra)\b/.test(child.name)) {
      await child.read();
    } else if (child.name !== 'repositories') {
      child.reportUnsupported();
    }
  }
  return declaration.statement.block !== null;
}
