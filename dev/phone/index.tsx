import { native } from '@multipush/mobile/src/platform/native/index.ts';
import { start } from './start.tsx';

start(native);
