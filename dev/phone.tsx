/** The entry point of debug builds: the device's services, with a fake store. */
import '../global.css';

import {
  AppRegistry,
  DevSettings,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import type { PurchaseResult } from '../src/services/billing/types';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';
import { createFakeBilling } from './billing.fake';
import { createDevUrls } from './createDevUrls';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const API_PORT = 8000;
const OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'failed',
  'offline',
] as const;

let purchaseOutcome: PurchaseResult['status'] = 'success';
OUTCOMES.forEach(outcome =>
  DevSettings.addMenuItem(`Fake purchases: ${outcome}`, () => {
    purchaseOutcome = outcome;
  }),
);

// The API runs on the machine whose Metro served this bundle.
const { scriptURL } =
  TurboModuleRegistry.getEnforcing<SourceCodeModule>(
    'SourceCode',
  ).getConstants();
const metroHost = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';

const services: Services = {
  ...createDeviceServices(createDevUrls(metroHost, API_PORT)),
  billing: createFakeBilling(() => purchaseOutcome),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
