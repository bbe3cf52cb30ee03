import { defineConfig } from 'vitest/config';
import usual from './vitest.config.ts';

/** These need Apprise, ntfy, Alertmanager, Firefox and WebKitGTK on PATH, and the built app, so `npm test` leaves them out. */
export default defineConfig({ test: { ...usual.test, include: ['test/real-clients/*.check.ts'] } });
