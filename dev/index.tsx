import './preview.css';
import './patchBrowserApis';
import { createToolingGitClient } from '@/api/tooling/git';
import { registerApp } from '@/registerApp';
import { renderStandInPanel } from './panel/renderStandInPanel';
import { browserFilePicker } from './services/browserFilePicker';
import { createBrowserRuntime } from './services/browserRuntime';
import { persistBillingAccount } from './services/persistBillingAccount';
import { createStandIns } from './services/standIns';
import { createBrowserTextInputCommands } from './services/textInputCommands';

const standIns = createStandIns();

persistBillingAccount(standIns.billingClient);
renderStandInPanel(standIns);
registerApp({
  ...standIns,
  ...createBrowserRuntime(),
  filePicker: browserFilePicker,
  createGitClient: createToolingGitClient,
  textInputCommands: createBrowserTextInputCommands(),
});
