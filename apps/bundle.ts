// Writes dist/, which runs anywhere with only Node: the server in a few files, and what it reads, laid out as here.
import { cp, rm, writeFile } from 'node:fs/promises';
import { build } from 'rolldown';
import manifest from '../package.json' with { type: 'json' };

const READ_BY_SERVER = [
  'apps/server/migrations',
  'apps/mobile/dist',
  'apps/console/dist',
  'skills',
  'node_modules/swagger-ui-dist/package.json',
  'node_modules/swagger-ui-dist/LICENSE',
  'node_modules/swagger-ui-dist/swagger-ui.css',
  'node_modules/swagger-ui-dist/swagger-ui-bundle.js',
];

const LARGEST_LIBRARIES = ['fastify', 'pg-boss', 'undici'];

await rm('dist', { recursive: true, force: true });
await build({
  input: ['apps/server/src/main.ts', 'apps/server/src/admin.ts'],
  platform: 'node',
  transform: { target: 'node24' },
  output: {
    dir: 'dist/apps/server/src',
    sourcemap: true,
    // Node checks on each use of a top-level const that it has been set.
    topLevelVar: true,
    // A process never gives back the memory in which it parsed its largest file.
    codeSplitting: { groups: LARGEST_LIBRARIES.map((name) => ({ name, test: `node_modules.${name}[\\\\/]` })) },
    // The maps keep the comments, with the libraries' licences.
    comments: false,
    // Names and lines stay, for stack traces. Node keeps the text in memory, at half the size if it is ASCII.
    minify: { mangle: false, compress: false, codegen: { removeWhitespace: false, asciiOnly: true } },
  },
});
await Promise.all(READ_BY_SERVER.map((path) => cp(path, `dist/${path}`, { recursive: true })));

const { name, type, engines } = manifest;
const scripts = { start: manifest.scripts.start.replace('dist/', ''), admin: 'node apps/server/src/admin.js' };
await writeFile('dist/package.json', JSON.stringify({ name, private: true, type, engines, scripts }, null, 2));
