import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('disables the reachability request', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  { types: ['wifi', 'none', 'wifi'], expected: [true, false, true] },
  { types: ['wifi', 'cellular'], expected: [true, true] },
  { types: ['cellular', 'cellular'], expected: [true] },
  { types: ['unknown'], expected: [true] },
])('reports the network types $types as $expected', ({ types, expected }) => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  types.forEach((type) => emitState({ type }));

  expect(listener.mock.calls.flat()).toEqual(expected);
});
