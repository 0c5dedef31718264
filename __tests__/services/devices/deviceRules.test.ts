import {
  getNameForAlarmTitle,
  getUniqueDeviceName,
} from '../../../src/services/devices/deviceRules';

it('uses the first free number', () => {
  const otherDevices = ['Alarm', 'Alarm 2', 'Alarm 4'].map((name) => ({
    name,
  }));

  expect(getUniqueDeviceName('Alarm', otherDevices)).toBe('Alarm 3');
});

it('does not number a name beyond 32 characters', () => {
  const name = 'A'.repeat(32);

  expect(getUniqueDeviceName(name, [{ name }])).toBe(name);
});

it.each([
  ['Smart Alarm 2', 'Core seismic', 'Core seismic'],
  ['Smart Alarm', 'Gate', 'Gate 2'],
  ['Smart Alarm', 'A'.repeat(40), `${'A'.repeat(31)}…`],
  ['Smart Alarm', 'Alarm', 'Smart Alarm'],
  ['My name', 'Core seismic', 'My name'],
])(
  'renames "%s" with the title "%s" to "%s"',
  (name, alarmTitle, expectedName) => {
    expect(getNameForAlarmTitle({ name }, alarmTitle, [{ name: 'Gate' }])).toBe(
      expectedName,
    );
  },
);
