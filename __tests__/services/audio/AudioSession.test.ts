import { setImmediate } from 'node:timers/promises';
import { FakePhone } from '../../../dev/standIns/FakePhone';
import { AudioSession } from '../../../src/services/audio/AudioSession';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { ManualScheduler } from '../../../test/ManualScheduler';

const RAIN = { soundId: 'rain', gain: 0.1 };
const KLAXON = { soundId: 'klaxon', gain: 1 };

function createSession(phoneSettings) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = new FakePhone(phoneSettings);
  const scheduler = new ManualScheduler(0);
  const session = new AudioSession(phone.audio, scheduler);
  const onSoundFailure = jest.fn();
  return {
    phone,
    audio: phone.audio,
    session,
    onSoundFailure,
    advanceTime: (durationMs) =>
      scheduler.advanceTime(durationMs, setImmediate),
    startAlarm: (overrides) =>
      session.startAlarm(
        {
          soundId: 'klaxon',
          vibration: false,
          maxDurationMs: MINUTE_MS,
          ...overrides,
        },
        onSoundFailure,
      ),
  };
}

it('plays the alarm at full gain over the sleep sound', () => {
  const { session, audio, startAlarm } = createSession();
  session.startAmbientSound(RAIN);

  startAlarm();

  expect(audio.loops).toEqual({ ambient: RAIN, alarm: KLAXON });
});

it('keeps the sleep sound when the alarm reaches its maximum duration', async () => {
  const { session, audio, startAlarm, advanceTime } = createSession();
  session.startAmbientSound(RAIN);
  startAlarm();

  await advanceTime(2 * MINUTE_MS);

  expect(audio.loops).toEqual({ ambient: RAIN });
});

it('ends the sound when a silent alarm replaces it', () => {
  const { audio, startAlarm } = createSession();
  startAlarm();

  startAlarm({ soundId: null });

  expect(audio.isPlaying).toBe(false);
});

it('vibrates once a second until the maximum duration', async () => {
  const { audio, startAlarm, advanceTime } = createSession();
  startAlarm({ vibration: true, maxDurationMs: 5500 });

  await advanceTime(MINUTE_MS);

  expect(audio.vibrationCount).toBe(6);
});

it.each([
  ['a media reset', 0, ({ audio }) => audio.interrupt()],
  [
    'a route change',
    0,
    (phone) => phone.updateSettings({ hasHeadphones: true }),
  ],
  ['a stop without an event', 5000, ({ audio }) => audio.stopWithoutEvent()],
])('restarts both loops after %s within %i ms', async (_, delayMs, stop) => {
  const { session, phone, audio, startAlarm, advanceTime } = createSession();
  session.startAmbientSound(RAIN);
  startAlarm();
  await advanceTime(0);

  stop(phone);
  await advanceTime(delayMs);

  expect(audio.loops).toEqual({ ambient: RAIN, alarm: KLAXON });
});

it('retries an alarm that failed to start', async () => {
  const { phone, audio, startAlarm, advanceTime } = createSession({
    isInCall: true,
  });
  startAlarm();
  await advanceTime(10 * SECOND_MS);

  phone.updateSettings({ isInCall: false });
  await advanceTime(SECOND_MS);

  expect(audio.loops).toEqual({ alarm: KLAXON });
});

it('reports a failing alarm at once and then every 5 s', async () => {
  const { onSoundFailure, startAlarm, advanceTime } = createSession({
    isInCall: true,
  });

  startAlarm();
  await advanceTime(14 * SECOND_MS);

  expect(onSoundFailure).toHaveBeenCalledTimes(3);
});

it('neither retries nor reports an alarm that was stopped', async () => {
  const { session, phone, audio, onSoundFailure, startAlarm, advanceTime } =
    createSession({ isInCall: true });
  startAlarm();

  session.stopAlarm();
  phone.updateSettings({ isInCall: false });
  await advanceTime(MINUTE_MS);

  expect(audio.isPlaying).toBe(false);
  expect(onSoundFailure).not.toHaveBeenCalled();
});
