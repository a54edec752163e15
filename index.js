// The phone's entry point. The services are created at module scope, because a
// trip and its notification actions continue while no screen is mounted.

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { NATIVE_VIEWS } from './src/platform/native/views';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

function Root() {
  return <App services={services} views={NATIVE_VIEWS} />;
}

AppRegistry.registerComponent(appName, () => Root);
