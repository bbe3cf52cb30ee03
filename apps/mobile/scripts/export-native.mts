import { expo } from './expo.mts';

// Bundling for phones catches an import that only a browser accepts.
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/native', ...process.argv.slice(2));
