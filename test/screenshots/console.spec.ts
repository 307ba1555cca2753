import { defineConsoleStateTests } from '../e2e/support/consoleStates';
import { captureScreen } from './captureScreen';

const VIEWPORTS = [
  { width: 820, height: 1100 },
  { width: 1440, height: 900 },
];

defineConsoleStateTests((page, name) => captureScreen(page, `console-${name}`, VIEWPORTS));
