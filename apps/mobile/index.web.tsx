import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { browser } from './src/platform/browser/index.ts';

registerRootComponent(() => <App platform={browser} />);
