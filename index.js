import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import createPhoneServices from './src/services/phoneServices';
import createStore from './src/store/store';

const store = createStore(createPhoneServices());

AppRegistry.registerComponent(name, () => () => <App store={store} />);
