import { describe, expect, it } from 'vitest';
import { findAlarmSources, getAlarmPriority } from '../src';

describe('findAlarmSources', () => {
  const devices = [
    { entityId: '1', name: 'Front', alarmTitle: 'Gate' },
    { entityId: '2', name: 'Back', alarmTitle: 'Gate' },
    { entityId: '3', name: 'Gate', alarmTitle: null },
    { entityId: '4', name: 'Loot room', alarmTitle: null },
  ];

  it.each([
    [
      'a live alarm by entity ID only',
      { kind: 'live', entityId: '4', title: 'Gate' },
      ['4'],
    ],
    [
      'an unknown entity to nothing',
      { kind: 'live', entityId: '9', title: 'Gate' },
      [],
    ],
    [
      'a push to the alarms with its title or none',
      { kind: 'smartAlarm', title: 'Gate' },
      ['1', '2', '3', '4'],
    ],
    [
      'a push with a new title to every alarm',
      { kind: 'smartAlarm', title: 'Roof' },
      ['1', '2', '3', '4'],
    ],
    [
      'a plugin alarm by title before name',
      { kind: 'plugin', title: 'Gate' },
      ['1', '2'],
    ],
    [
      'a plugin alarm by name, ignoring case and spaces',
      { kind: 'plugin', title: ' LOOT  room' },
      ['4'],
    ],
    ['another plugin alarm to nothing', { kind: 'plugin', title: 'Roof' }, []],
  ])('assigns %s', (_, alarm, expectedEntityIds) => {
    const candidates = findAlarmSources(
      { entityId: null, ...alarm },
      devices,
      [],
    );

    expect(candidates.map(({ entityId }) => entityId)).toEqual(
      expectedEntityIds,
    );
  });
});

describe('getAlarmPriority', () => {
  const high = { alertPriority: 'high', muted: false, mutedUntil: null };
  const normal = { ...high, alertPriority: 'normal' };
  const muted = { ...high, muted: true };

  it.each([
    ['no candidate', [], 'high'],
    ['only muted candidates', [muted, muted], 'muted'],
    ['a muted and a normal one', [muted, normal], 'normal'],
    ['a normal and a high one', [normal, high], 'high'],
    ['a running timed mute', [{ ...muted, mutedUntil: 1_001 }], 'muted'],
    ['an ended timed mute', [{ ...muted, mutedUntil: 1_000 }], 'high'],
  ])('rates %s', (_, candidates, expectedPriority) => {
    expect(getAlarmPriority(candidates, 1_000)).toBe(expectedPriority);
  });
});
