/** The entry point of the browser preview, which has a fake for every service. */
import './preview/fastRefresh';
import '../global.css';

import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { browserServices } from './preview/browserServices';

AppRegistry.registerComponent(appName, () => () => (
  <App services={browserServices} />
));
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
