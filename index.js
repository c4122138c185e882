import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { PhoneRoot } from './src/PhoneRoot';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();

function Root() {
  return <PhoneRoot services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
