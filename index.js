import './global.css';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName, releaseUrls } from './app.json';
import { createDeviceServices } from './src/services/deviceServices';
import { requireHttps } from './src/services/requireHttps';

const deviceServices = createDeviceServices(requireHttps(releaseUrls));

function Root() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
