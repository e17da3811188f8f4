import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDependencies } from './src/services/native/createNativeDependencies';

// Created before rendering, because Android runs this file alone for a notification event.
const dependencies = createNativeDependencies();

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
