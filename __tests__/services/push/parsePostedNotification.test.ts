import { parsePostedNotification } from '../../../src/services/push/parsePostedNotification';
import { buildPostedNotification } from '../../../test/companionApp';
import { buildPairingEntry, GAME_SERVERS } from '../../../test/factories';

const FALLBACK = 'expo_notifications_fallback_notification_channel';
const { gameServerId: id, name } = GAME_SERVERS.companion;

const BODIES = {
  alarm: JSON.stringify({ type: 'alarm', id, name }),
  plugin: JSON.stringify({ id, name }),
  death: JSON.stringify({ type: 'death', id, name }),
  login: JSON.stringify({ type: 'login', id, name }),
  pairing: buildPairingEntry().data,
  news: JSON.stringify({ url: 'https://example.com/' }),
  invalid: '{"type":',
  absent: null,
};

it.each`
  body         | channelId    | expectedKind
  ${'alarm'}   | ${'alarm'}   | ${'smartAlarm'}
  ${'alarm'}   | ${FALLBACK}  | ${'smartAlarm'}
  ${'alarm'}   | ${'renamed'} | ${'smartAlarm'}
  ${'plugin'}  | ${'alarm'}   | ${'plugin'}
  ${'plugin'}  | ${FALLBACK}  | ${'plugin'}
  ${'plugin'}  | ${null}      | ${'plugin'}
  ${'plugin'}  | ${'chat'}    | ${undefined}
  ${'death'}   | ${'player'}  | ${'death'}
  ${'death'}   | ${FALLBACK}  | ${'death'}
  ${'login'}   | ${FALLBACK}  | ${undefined}
  ${'pairing'} | ${'pairing'} | ${undefined}
  ${'pairing'} | ${'alarm'}   | ${undefined}
  ${'news'}    | ${FALLBACK}  | ${undefined}
  ${'invalid'} | ${'alarm'}   | ${'smartAlarm'}
  ${'absent'}  | ${'alarm'}   | ${'smartAlarm'}
  ${'absent'}  | ${'player'}  | ${'death'}
  ${'absent'}  | ${'pairing'} | ${undefined}
  ${'absent'}  | ${FALLBACK}  | ${undefined}
`(
  'reads the body "$body" on the channel $channelId as $expectedKind',
  ({ body, channelId, expectedKind }) => {
    const notification = buildPostedNotification({
      body: BODIES[body],
      channelId,
    });

    expect(parsePostedNotification(notification)?.kind).toBe(expectedKind);
  },
);

it('takes the title, text, server and time from the notification', () => {
  const notification = buildPostedNotification({ postedAt: 1_234 });

  expect(parsePostedNotification(notification)).toMatchObject({
    title: 'Roof',
    message: 'Your base is under attack!',
    gameServer: GAME_SERVERS.companion,
    occurredAt: 1_234,
  });
});

it('discards a group summary', () => {
  const notification = buildPostedNotification({ isGroupSummary: true });

  expect(parsePostedNotification(notification)).toBeNull();
});
