import { archive } from './es-419/archive';
import { assist } from './es-419/assist';
import { build } from './es-419/build';
import { common } from './es-419/common';
import { compiler } from './es-419/compiler';
import { dependencies } from './es-419/dependencies';
import { editor } from './es-419/editor';
import { explorer } from './es-419/explorer';
import { find } from './es-419/find';
import { git } from './es-419/git';
import { jshell } from './es-419/jshell';
import { language } from './es-419/language';
import { processes } from './es-419/processes';
import { projects } from './es-419/projects';
import { run } from './es-419/run';
import { runtime } from './es-419/runtime';
import { settings } from './es-419/settings';
import { store } from './es-419/store';
import { testing } from './es-419/testing';
import { workspace } from './es-419/workspace';

export const spanish = {
  archive,
  assist,
  build,
  common,
  compiler,
  dependencies,
  editor,
  explorer,
  find,
  git,
  jshell,
  language,
  processes,
  projects,
  run,
  runtime,
  settings,
  store,
  testing,
  workspace,
};
