import { DAY_MS, MINUTE_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';
import { buildDraft, createMapApp } from './support';

async function openEditor(content) {
  const { stores, server, screen } = await createMapApp();
  screen.addMarker({ x: 1000, y: 1000 });
  const { editor } = screen.sheet;
  editor.updateDraft(content);
  const getMarkers = () => stores.markers.getMarkers(server.id);
  return { editor, server, screen, getMarkers };
}

it('reports an empty label only after an attempt to save', async () => {
  const { editor, server, getMarkers } = await openEditor();
  expect(editor.labelError).toBeNull();

  editor.saveMarker(server);

  expect(editor.labelError).toBe('The label must not be empty.');
  expect(getMarkers()).toEqual([]);
});

it.each([
  [32, null],
  [33, 'The label must have at most 32 characters.'],
])('gives a label of %d emoji the error %p', async (count, expectedError) => {
  const { editor } = await openEditor({ label: '👨‍👩‍👧'.repeat(count) });

  expect(editor.labelError).toBe(expectedError);
});

it('scrolls to a note that is too long instead of saving', async () => {
  const { editor, server, getMarkers } = await openEditor({
    label: 'Loot',
    note: 'x'.repeat(201),
  });

  editor.saveMarker(server);

  expect(editor.noteError).toBe('The note must have at most 200 characters.');
  expect(editor.activeField.name).toBe('note');
  expect(getMarkers()).toEqual([]);
});

it('normalizes pasted text', async () => {
  const { editor, server, getMarkers } = await openEditor({
    label: '  Main\0\nbase ',
  });

  editor.saveMarker(server);

  expect(getMarkers()).toMatchObject([{ label: 'Main base' }]);
});

it('creates one marker when Save is pressed twice', async () => {
  const { editor, server, getMarkers } = await openEditor({ label: 'Loot' });

  editor.saveMarker(server);
  editor.saveMarker(server);

  expect(getMarkers()).toHaveLength(1);
});

it('stays open if a wipe has left its position outside the map', async () => {
  const { editor, server, screen } = await openEditor({ label: 'Loot' });

  editor.saveMarker({ ...server, mapSize: 900 });

  expect(screen.isEditing).toBe(true);
});

it('asks before it discards a change of colour', async () => {
  const { screen } = await openEditor({ colour: 5 });

  screen.requestSheetClose();

  expect(screen.sheet.editor.pendingConfirmation).toBe('discard');
});

it('closes at once if nothing was changed', async () => {
  const { screen } = await openEditor({});

  screen.requestSheetClose();

  expect(screen.sheet).toBeNull();
});

it('keeps typed text however often the sheet is dismissed', async () => {
  const { editor, screen } = await openEditor({ note: 'Under the rock' });

  screen.requestSheetClose();
  expect(editor.pendingConfirmation).toBe('discard');
  screen.requestSheetClose();

  expect(editor.pendingConfirmation).toBeNull();
  expect(screen.draft.note).toBe('Under the rock');
});

it('turns the layer of a saved marker on', async () => {
  const { stores, server, screen, getEntries } = await createMapApp();
  stores.maps.setLayerVisible('ownMarker', false);
  screen.addMarker({ x: 1000, y: 1000 });
  screen.sheet.editor.updateDraft({ label: 'Loot' });

  screen.sheet.editor.saveMarker(server);

  expect(getEntries()).toContainEqual(
    expect.objectContaining({ title: 'Loot' }),
  );
});

describe('after a wipe', () => {
  function saveInEditor({ screen }, draft) {
    screen.editMarker(draft);
    screen.sheet.editor.saveMarker(screen.server);
  }

  async function wipeServer({ game, phone, advanceTime }) {
    game.wipeTime = START_TIME;
    phone.updateSettings({ hasNetwork: true });
    await advanceTime(2 * MINUTE_MS);
  }

  function getWipedMarkers({ stores, screen }) {
    return stores.markers.getWipedMarkers(screen.server);
  }

  it("counts an old marker as the current wipe's once it is edited", async () => {
    const testApp = await createMapApp();
    saveInEditor(testApp, buildDraft());
    await wipeServer(testApp);
    const [marker] = getWipedMarkers(testApp);

    saveInEditor(testApp, { ...marker, label: 'Stash' });

    expect(marker.label).toBe('Loot');
    expect(getWipedMarkers(testApp)).toEqual([]);
  });

  it("counts a marker placed on the old cached map as the last wipe's", async () => {
    const testApp = await createMapApp();
    testApp.phone.updateSettings({ hasNetwork: false });
    testApp.scheduler.skipTime(10 * MINUTE_MS);
    saveInEditor(testApp, buildDraft());

    await wipeServer(testApp);

    expect(getWipedMarkers(testApp)).toHaveLength(1);
  });

  it("ignores a phone clock that is behind the wipe's time", async () => {
    const testApp = await createMapApp();
    await wipeServer(testApp);
    testApp.phoneClock.offsetMs = -DAY_MS;

    saveInEditor(testApp, buildDraft());

    expect(getWipedMarkers(testApp)).toEqual([]);
  });
});
