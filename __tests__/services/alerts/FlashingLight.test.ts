import { reaction } from 'mobx';
import { FakePhone } from '../../../dev/standIns/FakePhone';
import { FlashingLight } from '../../../src/services/alerts/FlashingLight';
import { MINUTE_MS } from '../../../src/utils/durations';
import { ManualScheduler } from '../../../test/ManualScheduler';

/** On every 500 ms for 10 s, and off 250 ms later. */
const FULL_SEQUENCE = Array.from({ length: 40 }, (_, index) => [
  index * 250,
  index % 2 === 0,
]);

function createLight(phoneSettings) {
  const phone = new FakePhone(phoneSettings);
  const scheduler = new ManualScheduler(0);
  const services = { ...phone.createServices(), scheduler };
  const onPermissionDenied = jest.fn();
  const light = new FlashingLight(services, onPermissionDenied);

  function recordChanges(isLit) {
    const changes = [];
    reaction(isLit, (value) => changes.push([scheduler.getTime(), value]));
    return changes;
  }

  return {
    ...services,
    light,
    onPermissionDenied,
    torchChanges: recordChanges(() => phone.output.isTorchLit),
    screenChanges: recordChanges(() => light.isScreenLit),
  };
}

it.each([
  ['the torch', {}, FULL_SEQUENCE, []],
  ['the torch in the background', { isForeground: false }, FULL_SEQUENCE, []],
  ['the screen without a torch', { hasTorch: false }, [], FULL_SEQUENCE],
  [
    'no screen in the background',
    { hasTorch: false, isForeground: false },
    [],
    [],
  ],
  ['nothing without the camera permission', { allowsCamera: false }, [], []],
])(
  'blinks %s',
  async (_, phoneSettings, expectedTorchChanges, expectedScreenChanges) => {
    const { light, scheduler, torchChanges, screenChanges } =
      createLight(phoneSettings);

    await light.start();
    await scheduler.advanceTime(MINUTE_MS);

    expect(torchChanges).toEqual(expectedTorchChanges);
    expect(screenChanges).toEqual(expectedScreenChanges);
  },
);

it('reports a denied camera permission', async () => {
  const { light, onPermissionDenied } = createLight({ allowsCamera: false });

  await light.start();

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

it('turns a lit torch off when it is stopped', async () => {
  const { light, scheduler, torchChanges } = createLight();
  await light.start();
  await scheduler.advanceTime(600);

  light.stop();
  await scheduler.advanceTime(MINUTE_MS);

  expect(torchChanges.at(-1)).toEqual([600, false]);
});

it('stays off if it is stopped while it checks the permission', async () => {
  const { light, torchChanges } = createLight();

  const start = light.start();
  light.stop();
  await start;

  expect(torchChanges).toEqual([]);
});

it('blinks no faster for simultaneous alarms', async () => {
  const { light, scheduler, torchChanges } = createLight();

  await Promise.all([light.start(), light.start()]);
  await scheduler.advanceTime(MINUTE_MS);

  expect(torchChanges).toEqual(FULL_SEQUENCE);
});

it('continues and ends off after the camera was briefly in use', async () => {
  const { light, scheduler, torch, torchChanges } = createLight();
  jest.spyOn(torch, 'setEnabled').mockRejectedValueOnce('CAMERA_IN_USE');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await light.start();
  await scheduler.advanceTime(MINUTE_MS);

  expect(torchChanges).toEqual(FULL_SEQUENCE.slice(2));
});
