import { groupAlarmRuns } from '../../../src/screens/Raid/alarmSequence';

it('groups consecutive trips of one alarm, but not its destruction', () => {
  const events = [
    { title: 'Alarm', deviceName: 'Gate', alarmKind: 'destroyed' },
    { title: 'Alarm', deviceName: 'Gate' },
    { title: 'North wall', deviceName: null },
    { title: 'North wall', deviceName: null },
    { title: 'Alarm', deviceName: 'Gate' },
  ].map((event, index) => ({ ...event, occurredAt: 10 - index }));

  expect(groupAlarmRuns(events)).toMatchObject([
    { name: 'Gate', count: 1, isDestroyed: true },
    { name: 'Gate', count: 1, isDestroyed: false },
    { name: 'North wall', count: 2, occurredAt: 8 },
    { name: 'Gate', count: 1 },
  ]);
});
