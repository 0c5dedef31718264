import { format } from 'node:util';
import { CountingXmlHttpRequest } from './CountingXmlHttpRequest';

// React and axios record a stack for each element and request. Jest keeps 100.
Error.stackTraceLimit = 10;
global.XMLHttpRequest = CountingXmlHttpRequest;
// React records the stacks of 10,000 elements per second of this clock. The
// preset's mock would also record each of React's calls, several per component.
performance.now = () => 0;

// React reports a missing key or an update outside `act` only here.
const loggedErrors = [];
console.error = (...parameters) => loggedErrors.push(format(...parameters));
afterEach(() => expect(loggedErrors.splice(0)).toEqual([]));
