import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { native } from './src/platform/native/index.ts';

registerRootComponent(() => <App platform={native} />);
