import './support/mockNativeLibraries';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import {
  createIosAudioOutput,
  SESSION_CHANGED_EVENT,
} from '../../src/native/iosAudioOutput';

it('passes a loop to the native module', async () => {
  await createIosAudioOutput().playLoop('ambient', {
    soundId: 'rain',
    gain: 0.1,
  });

  expect(NativeModules.AudioPlatform.playLoop).toHaveBeenCalledWith(
    'ambient',
    'rain',
    0.1,
  );
});

it('reports a session event', () => {
  const listener = jest.fn();
  createIosAudioOutput().onSessionChange(listener);

  DeviceEventEmitter.emit(SESSION_CHANGED_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});
