import { timerScheduler } from '@breachbell/companion';
import { Vibration } from 'react-native';
import { createIosAlarmPlayer } from '../../src/native/iosAlarmPlayer';
import { playingKeys, soundModule } from './support/soundModuleMock';

jest.useFakeTimers();

// Replaces only the native module, which the library reads when it loads.
jest.mock('react-native-sound', () => {
  require('react-native').NativeModules.RNSound =
    require('./support/soundModuleMock').soundModule;
  return jest.requireActual('react-native-sound');
});

let player;

function startAlarm(overrides) {
  player.startAlarm({
    soundId: 'klaxon',
    vibration: false,
    maxDurationMs: 5500,
    ...overrides,
  });
}

function finishLoading() {
  const [path, key, , callback] = soundModule.prepare.mock.lastCall;
  callback(null, {});
  return { path, key };
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createIosAlarmPlayer(timerScheduler);
});

afterEach(() => player.stopAlarm());

it('loops the bundled sound', () => {
  startAlarm();

  const { path, key } = finishLoading();

  expect(path).toBe('/bundle/klaxon.wav');
  expect(soundModule.setNumberOfLoops).toHaveBeenCalledWith(key, -1);
  expect([...playingKeys]).toEqual([key]);
});

it('selects the audio category that ignores the silent switch', () => {
  startAlarm();
  finishLoading();

  expect(soundModule.setCategory).toHaveBeenCalledWith('Playback', false);
});

it('replaces the current sound', () => {
  startAlarm();
  finishLoading();

  startAlarm({ soundId: 'bell' });
  const { key } = finishLoading();

  expect([...playingKeys]).toEqual([key]);
});

it('does not play a sound that was stopped while loading', () => {
  startAlarm();

  player.stopAlarm();
  finishLoading();

  expect(playingKeys.size).toBe(0);
});

it('stops the sound at the maximum duration', () => {
  startAlarm();
  finishLoading();

  jest.advanceTimersByTime(5500);

  expect(playingKeys.size).toBe(0);
});

it('vibrates once a second until the maximum duration', () => {
  startAlarm({ vibration: true });

  jest.advanceTimersByTime(60_000);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(6);
});

it('neither sounds nor vibrates when both are off', () => {
  startAlarm({ soundId: null });

  expect(soundModule.prepare).not.toHaveBeenCalled();
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

it('reads the system volume', async () => {
  expect(await player.getVolume()).toBe(0.25);
});

it('keeps the audio category when the volume is read during an alarm', async () => {
  startAlarm();
  finishLoading();

  await player.getVolume();

  expect(soundModule.enable).not.toHaveBeenCalled();
});
