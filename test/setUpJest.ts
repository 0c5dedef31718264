import { setUpTests } from 'react-native-reanimated';
import { CountingXmlHttpRequest } from './CountingXmlHttpRequest';

setUpTests();
global.XMLHttpRequest = CountingXmlHttpRequest;
