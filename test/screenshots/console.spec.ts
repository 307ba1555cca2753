import { defineConsoleTours } from '../e2e/support/consoleTours';
import { captureScreen } from './captureScreen';

const VIEWPORTS = [
  { width: 820, height: 1100 },
  { width: 1440, height: 900 },
];

defineConsoleTours((page, name) => captureScreen(page, `console-${name}`, VIEWPORTS));
