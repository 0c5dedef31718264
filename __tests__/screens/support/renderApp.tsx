import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../../../App';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

const TRANSITION_DURATION_MS = 500;

// Only the user interface uses these timers. The app's logic has a scheduler,
// and the loopback servers need the real event loop.
jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

/**
 * Renders a result of `test/createTestApp`, and presses each of `texts`. Returns
 * `testApp` with functions that act and then wait for the screen to settle.
 */
export async function renderApp(testApp, ...texts) {
  // Effects run at the end of `act`, and can start animations and requests.
  function finishTransitions() {
    return act(async () => {
      jest.advanceTimersByTime(TRANSITION_DURATION_MS);
      await testApp.waitUntilIdle();
    });
  }

  async function performAction(action) {
    await act(async () => {
      await action();
      await testApp.waitUntilIdle();
    });
    await finishTransitions();
  }

  function pressElement(element) {
    return performAction(() => fireEvent.press(element));
  }

  async function pressText(...pressedTexts) {
    for (const text of pressedTexts) {
      await pressElement(screen.getByText(text));
    }
  }

  await renderAsync(<App app={testApp.app} />);
  await finishTransitions();
  await pressText(...texts);
  return Object.assign(testApp, {
    performAction,
    pressElement,
    pressText,
    deliverMessage: (message) =>
      performAction(() => testApp.pushChannel.deliverMessage(message)),
    pressButton: (name) => pressElement(screen.getByRole('button', { name })),
  });
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
