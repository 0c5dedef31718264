import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/utils/durations';
import { buildAlarmMessage } from '../../../test/factories';
import { buildDraft, createMapApp } from '../../stores/map/support';
import { typeText } from '../support/renderApp';
import { MAP_CENTER, openMap } from './openMap';

describe('a saved marker', () => {
  async function openMapWithMarker() {
    const testApp = await createMapApp();
    const { markers } = testApp.stores;
    markers.saveMarker(testApp.server, buildDraft(MAP_CENTER));
    const getMarkers = () => markers.getMarkers(testApp.server.id);
    return Object.assign(await openMap(testApp), { getMarkers });
  }

  it('can be edited', async () => {
    const { pressButton, pressElement, getMarkers } = await openMapWithMarker();
    await pressButton('Loot');
    await pressButton('Edit marker');

    typeText('Note', 'Under the big rock');
    await pressElement(screen.getByRole('radio', { name: 'Skull' }));
    await pressButton('Save');

    expect(getMarkers()).toMatchObject([
      { label: 'Loot', note: 'Under the big rock', icon: 3 },
    ]);
  });

  it('is deleted only after a confirmation', async () => {
    const { pressButton, getMarkers } = await openMapWithMarker();
    await pressButton('Loot');
    await pressButton('Edit marker');

    await pressButton('Delete');
    expect(screen.getByText('Delete “Loot”?')).toBeOnTheScreen();
    expect(getMarkers()).toHaveLength(1);

    await pressButton('Delete');
    expect(getMarkers()).toEqual([]);
  });

  it('is labelled after a wipe, until it is cleared', async () => {
    const {
      game,
      scheduler,
      advanceTime,
      performAction,
      pressButton,
      getMarkers,
    } = await openMapWithMarker();
    game.wipeTime = scheduler.getTime() + MINUTE_MS;
    await performAction(() => advanceTime(2 * MINUTE_MS));
    expect(screen.getByLabelText('Loot, last wipe')).toBeOnTheScreen();

    await pressButton('Clear');
    await pressButton('Clear markers');

    expect(getMarkers()).toEqual([]);
  });
});

describe('a typed label', () => {
  async function typeLabel() {
    const testApp = await openMap(await createMapApp());
    await testApp.pressButton('Marker');
    typeText('Label', 'Loot');
    return testApp;
  }

  it('is kept by "Keep editing"', async () => {
    const { pressButton } = await typeLabel();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Loot');
  });

  it('returns after the Raid screen has covered the editor', async () => {
    const { deliverMessage, pressButton } = await typeLabel();
    await deliverMessage(buildAlarmMessage());
    expect(screen.queryByLabelText('Label')).toBeNull();

    await pressButton('Close');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Loot');
  });
});
