import './src/native/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { backendUrl, name as appName } from './app.json';
import { createReleaseConfig } from './src/native/config';
import { createNativeServices } from './src/native/createNativeServices';
import { startApp } from './src/stores/startApp';

// Android's service loads this file without mounting a component.
const app = startApp(createNativeServices(createReleaseConfig(backendUrl)));

AppRegistry.registerComponent(appName, () => () => <App app={app} />);
