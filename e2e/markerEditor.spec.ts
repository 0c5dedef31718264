import { expect, test } from './support/fixtures';
import { getStableCenter, setUpMap } from './support/maps';
import { BACKEND_HELD_SERVER } from './support/Simulator';

test.describe('the Marker editor', () => {
  test.beforeEach(({ app }) => setUpMap(app, BACKEND_HELD_SERVER));

  test('keeps the focused note and Save in the space above a keyboard', async ({
    app,
  }) => {
    // What a keyboard of 260 points leaves of the smallest screen.
    await app.page.setViewportSize({ width: 320, height: 308 });
    await app.pressButton('Marker');
    await app.getField('Label').click();

    await app
      .getField('Note')
      .evaluate((input) => input.focus({ preventScroll: true }));

    await expect(app.getField('Note')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  });

  test('shows the pin, an error and Save together on a small screen', async ({
    app,
  }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.pressButton('Marker');
    await app.getField('Note').fill('No label');

    await app.pressButton('Save');

    await expect(app.getText('The label must not be empty.')).toBeInViewport();
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
    const heading = await getStableCenter(app.getHeading('New marker'));
    const pin = await getStableCenter(app.getButton('New marker'));
    expect(pin.y).toBeGreaterThan(20);
    expect(pin.y).toBeLessThan(heading.y - 70);
  });
});
