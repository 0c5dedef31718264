import { format } from 'node:util';
import { CountingXmlHttpRequest } from './CountingXmlHttpRequest';

// React and axios record a stack for each element and request. Jest keeps 100.
Error.stackTraceLimit = 10;
global.XMLHttpRequest = CountingXmlHttpRequest;
// The preset's mock would record each of React's calls, several per component.
performance.now = Date.now;

// React reports a missing key or an update outside `act` only here.
const loggedErrors = [];
console.error = (...parameters) => loggedErrors.push(format(...parameters));
afterEach(() => expect(loggedErrors.splice(0)).toEqual([]));
