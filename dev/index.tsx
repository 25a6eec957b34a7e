import './preview.css';
import './patchBrowserApis';
import { registerApp } from '@/registerApp';
import { renderStandInPanel } from './panel/renderStandInPanel';
import { createBrowserRuntime } from './services/browserRuntime';
import { createStandIns } from './services/standIns';
import { createBrowserTextInputCommands } from './services/textInputCommands';

const standIns = createStandIns();

renderStandInPanel(standIns);
registerApp({
  ...standIns,
  ...createBrowserRuntime(),
  textInputCommands: createBrowserTextInputCommands(),
});
