import { AppState } from 'react-native';
import { appLifecycle } from '../../src/native/appLifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expected);
});

it('reports only changes between foreground and background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appLifecycle.onChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual([false, true]);
});
