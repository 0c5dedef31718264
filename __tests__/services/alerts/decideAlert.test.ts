import { decideAlert } from '../../../src/services/alerts/decideAlert';
import { DEFAULT_ALERT_SETTINGS } from '../../../src/types/alertSettings';
import { START_TIME } from '../../../test/factories';

const EFFECT_NAMES = ['sound', 'vibration', 'flashLight'];

const QUIET_HOURS = {
  off: { quietHoursEnabled: false, quietStart: 0, quietEnd: 8 * 60 },
  later: { quietHoursEnabled: true, quietStart: 9 * 60, quietEnd: 17 * 60 },
  now: { quietHoursEnabled: true, quietStart: 0, quietEnd: 8 * 60 },
  overridden: {
    quietHoursEnabled: true,
    quietStart: 0,
    quietEnd: 8 * 60,
    raidsOverrideQuietHours: true,
  },
};

/** Event type, priority, quiet hours, and the effects that a setting enables. */
const CASES = [
  ['raid', 'high', 'off', ['sound', 'vibration', 'flashLight']],
  ['raid', 'high', 'later', ['sound', 'vibration', 'flashLight']],
  ['raid', 'high', 'now', ['vibration', 'flashLight']],
  ['raid', 'high', 'overridden', ['sound', 'vibration', 'flashLight']],
  ['raid', 'normal', 'off', ['sound', 'vibration']],
  ['raid', 'normal', 'later', ['sound', 'vibration']],
  ['raid', 'normal', 'now', ['vibration']],
  ['raid', 'normal', 'overridden', ['vibration']],
  ...['device', 'pairing', 'connection'].flatMap((eventType) => [
    [eventType, 'normal', 'off', ['sound', 'vibration']],
    [eventType, 'normal', 'later', ['sound', 'vibration']],
    [eventType, 'normal', 'now', []],
    [eventType, 'normal', 'overridden', []],
  ]),
];

const SETTING_COMBINATIONS = [true, false].flatMap((sound) =>
  [true, false].flatMap((vibration) =>
    [true, false].map((flashLight) => ({ sound, vibration, flashLight })),
  ),
);

describe.each(CASES)(
  'a %s event of priority %s with quiet hours %s',
  (eventType, priority, quietHours, allowedEffects) => {
    function decideForEachSetting(conditions) {
      return SETTING_COMBINATIONS.map((settings) =>
        decideAlert(
          { eventType, priority, alarmsEnabled: true, ...conditions },
          {
            ...DEFAULT_ALERT_SETTINGS,
            ...QUIET_HOURS[quietHours],
            ...settings,
          },
          START_TIME,
        ),
      );
    }

    it(`notifies with those of [${allowedEffects}] that are on`, () => {
      const expectedEffects = SETTING_COMBINATIONS.map((settings) => ({
        isLooping: priority === 'high',
        ...Object.fromEntries(
          EFFECT_NAMES.map((name) => [
            name,
            settings[name] && allowedEffects.includes(name),
          ]),
        ),
      }));

      expect(decideForEachSetting()).toEqual(expectedEffects);
    });

    it.each([
      { priority: 'muted' },
      { alarmsEnabled: false },
      { priority: 'muted', alarmsEnabled: false },
    ])('never notifies with %j', (conditions) => {
      expect(new Set(decideForEachSetting(conditions))).toEqual(
        new Set([null]),
      );
    });
  },
);
