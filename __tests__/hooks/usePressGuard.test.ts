import { act, renderHook } from '@testing-library/react-native';
import { usePressGuard } from '../../src/hooks/usePressGuard';

const GUARDED_STYLE = { pointerEvents: 'none' };

jest.useFakeTimers();

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('ignores touches for 500 ms after mounting', () => {
  const { result } = renderHook(usePressGuard);

  advanceTime(499);
  expect(result.current).toEqual(GUARDED_STYLE);

  advanceTime(1);
  expect(result.current).toBeNull();
});

it('ignores touches again when an earlier layout returns', () => {
  const { result, rerender } = renderHook(usePressGuard, { initialProps: 'a' });
  advanceTime(500);

  rerender('b');
  rerender('a');

  expect(result.current).toEqual(GUARDED_STYLE);
});
