import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';
import { setAutoFreeze } from 'immer';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/app/bootstrap/createDeviceServices';

// Freezing reveals accidental mutation, but costs time in every transaction.
setAutoFreeze(__DEV__);

const services = createDeviceServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
