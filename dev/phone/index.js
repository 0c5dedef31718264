import '../../src/native/polyfills';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/native/createNativeServices';
import { startApp } from '../../src/stores/startApp';
import { DEVELOPMENT_CONFIG } from '../config';

const app = startApp(createNativeServices(DEVELOPMENT_CONFIG));

AppRegistry.registerComponent(appName, () => () => <App app={app} />);
