import Constants from 'expo-constants';

import { App } from '../App';
import { buildApiUrl } from './apiUrl';
import { createDeviceServices } from '../src/services/deviceServices';

const [hostname] = Constants.expoConfig.hostUri.split(':');
const services = createDeviceServices(buildApiUrl(hostname));

export function PhoneApp() {
  return <App services={services} />;
}
