import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, DevSettings } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import createPhoneServices from '../src/services/phoneServices';
import createStore from '../src/store/store';
import createBillingStandIn from './standIns/billing';

const billing = createBillingStandIn(createAsyncStorage('stand-ins'));
const store = createStore({ ...createPhoneServices(), billing });

DevSettings.addMenuItem('Refund Premium', async () => {
  await billing.refund();
  DevSettings.reload();
});

AppRegistry.registerComponent(name, () => () => <App store={store} />);
