import './support/mockNativeLibraries';
import { setImmediate } from 'node:timers/promises';
import { Networking } from 'react-native';
import { systemFeatures } from '../../src/native/systemFeatures';

it('resolves clearLoginCookies only after the cookies are cleared', async () => {
  const clearCookies = jest.spyOn(Networking, 'clearCookies');
  clearCookies.mockImplementation(() => {});
  const onResolved = jest.fn();

  const result = systemFeatures.clearLoginCookies().then(onResolved);
  await setImmediate();
  expect(onResolved).not.toHaveBeenCalled();

  const [[reportCompletion]] = clearCookies.mock.calls;
  reportCompletion(true);
  await result;
  expect(onResolved).toHaveBeenCalled();
});
