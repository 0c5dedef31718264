import { expect, it } from 'vitest';
import { createRaidBody } from '../../src/forwarding/postBody';

function buildAlarm(overrides) {
  return {
    gameServer: { name: 'Ironwood EU' },
    title: 'Alarm',
    message: '',
    occurredAt: Date.UTC(2027, 0, 10, 4),
    ...overrides,
  };
}

it('has the fields of push receivers and of chat webhooks', () => {
  const alarm = buildAlarm({ deviceName: 'Roof', message: 'Explosion' });

  expect(createRaidBody(alarm, [])).toEqual({
    title: 'Raid on Ironwood EU',
    message: 'Roof: Alarm: Explosion',
    serverName: 'Ironwood EU',
    occurredAt: '2027-01-10T04:00:00.000Z',
    text: 'Raid on Ironwood EU · Roof: Alarm: Explosion',
    content: 'Raid on Ironwood EU · Roof: Alarm: Explosion',
  });
});

it('has a title and a message for an alarm without any text', () => {
  const alarm = buildAlarm({ gameServer: { name: '' }, title: '' });

  expect(createRaidBody(alarm, [])).toMatchObject({
    title: 'Raid',
    message: 'Alarm',
  });
});

it('lists three alarms and counts the rest', () => {
  const [firstAlarm, ...laterAlarms] = [...'ABCDE'].map((title) =>
    buildAlarm({ title }),
  );

  expect(createRaidBody(firstAlarm, laterAlarms).message).toBe(
    'A · B · C · and 2 more',
  );
});

it.each([
  ['@everyone', '＠everyone'],
  ['<@&123> <!channel>', '‹＠＆123› ‹!channel›'],
  ['**a** _b_ ~~c~~ `d` ||e||', '∗∗a∗∗ ＿b＿ ∼∼c∼∼ ʼdʼ ∣∣e∣∣'],
  ['[a](https://example.com)', '(a)(https∶//example.com)'],
  ['#general :fire:', '＃general ∶fire:'],
  ['Рейд: 🔥 (2x)', 'Рейд: 🔥 (2x)'],
])('turns the game text %s into %s in every field', (text, expected) => {
  const alarm = buildAlarm({ gameServer: { name: text }, title: text });

  expect(createRaidBody(alarm, [])).toMatchObject({
    serverName: expected,
    message: expected,
    content: `Raid on ${expected} · ${expected}`,
  });
});
