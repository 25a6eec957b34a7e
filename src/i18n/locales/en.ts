import { archive } from './en/archive';
import { assist } from './en/assist';
import { build } from './en/build';
import { common } from './en/common';
import { compiler } from './en/compiler';
import { dependencies } from './en/dependencies';
import { editor } from './en/editor';
import { explorer } from './en/explorer';
import { find } from './en/find';
import { git } from './en/git';
import { jshell } from './en/jshell';
import { language } from './en/language';
import { processes } from './en/processes';
import { projects } from './en/projects';
import { run } from './en/run';
import { runtime } from './en/runtime';
import { settings } from './en/settings';
import { store } from './en/store';
import { testing } from './en/testing';
import { workspace } from './en/workspace';

export const english = {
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
