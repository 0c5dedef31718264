import { SECOND_MS } from '../src/utils/durations';
import { createPairedApp } from './createTestApp';
import { buildAlarmMessage, PLATFORM_ID } from './factories';

/**
 * Pairs one alarm for each of `deviceFields`, with the entity IDs 41, 42 and so
 * on, on a server that has been live for 10 s.
 */
export async function createAppWithAlarms(deviceFields = [{}], options = {}) {
  const [firstFields, ...otherFields] = deviceFields;
  const testApp = await createPairedApp({ ...options, ...firstFields });
  const { game, scheduler, pushChannel, waitUntilIdle } = testApp;
  const alarms = [testApp.device];
  for (const fields of otherFields) {
    const entityId = String(41 + alarms.length);
    alarms.push(await testApp.pairDevice({ entityId, ...fields }));
  }
  scheduler.skipTime(10 * SECOND_MS);

  async function sendBroadcast({ entityId }) {
    game.triggerAlarm(entityId);
    await waitUntilIdle();
  }

  function sendPush(title, overrides) {
    const occurredAt = scheduler.getTime();
    return pushChannel.deliverMessage(
      buildAlarmMessage({ title, occurredAt, ...overrides }),
    );
  }

  return Object.assign(testApp, {
    alarms,
    sendBroadcast,
    sendPush,
    isRinging: () => testApp.phone.output.playback !== null,
    /** Sends the broadcast and the push, as the game does. */
    async tripAlarm(alarm, title) {
      await sendBroadcast(alarm);
      await sendPush(title);
    },
    async setNetwork(hasNetwork) {
      testApp.phone.updateSettings({ hasNetwork });
      await waitUntilIdle();
    },
    /** Sets whether the user and a teammate are in the game. */
    setPresence({ isUserOnline = false, isTeammateOnline = false }) {
      const members = [
        { steamId: PLATFORM_ID, isOnline: isUserOnline },
        { steamId: '76561198000000043', isOnline: isTeammateOnline },
      ];
      game.responders.getTeamInfo = () => ({ teamInfo: { members } });
    },
  });
}
