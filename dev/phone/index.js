import '../../src/native/polyfills';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createNativeServices } from '../../src/native/createNativeServices';
import { startApp } from '../../src/stores/startApp';

const config = {
  appVersion: version,
  backendUrl: 'http://localhost:3000',
  companionUrl: 'http://localhost:3001',
  loginOrigins: [],
  historyPolling: {
    intervalMs: 2000,
    minIntervalMs: 500,
    onDemandWindowMs: 2500,
  },
};

const app = startApp(createNativeServices(config));

AppRegistry.registerComponent(appName, () => () => <App app={app} />);
