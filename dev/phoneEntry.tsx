import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { PhoneRoot } from '../src/PhoneRoot';
import { createPhoneServices } from '../src/services/phone/createPhoneServices';
import { createFakeBilling } from './billing.fake';

// A separate database keeps fake purchases out of the release entry's data.
const phoneServices = createPhoneServices('upslope-dev');
const services = {
  ...phoneServices,
  billing: createFakeBilling({ clock: phoneServices.clock }),
};

function Root() {
  return <PhoneRoot services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
