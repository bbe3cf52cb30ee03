import { browser } from '@multipush/mobile/src/platform/browser/index.ts';
import { start } from './start.tsx';

start(browser);
