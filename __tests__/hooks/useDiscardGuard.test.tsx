import { fireEvent, screen } from '@testing-library/react-native';
import { createPairedApp } from '../../test/createTestApp';
import { renderApp, typeText } from '../screens/support/renderApp';

const QUESTION = 'Discard your changes?';

describe('Back on a form screen', () => {
  async function leaveForm(squadName) {
    const testApp = await renderApp(
      await createPairedApp(),
      'Account',
      'Squad',
      'Create a squad',
    );
    typeText('Squad name', squadName);
    await testApp.pressButton('Back');
    return testApp;
  }

  it('leaves an unchanged form at once', async () => {
    await leaveForm('');

    expect(screen.queryByLabelText('Squad name')).toBeNull();
  });

  it('keeps the text after "Keep editing"', async () => {
    const { pressText } = await leaveForm('Night Shift');

    await pressText('Keep editing');

    expect(screen.getByLabelText('Squad name')).toHaveDisplayValue(
      'Night Shift',
    );
  });

  it('leaves after "Discard"', async () => {
    const { pressText } = await leaveForm('Night Shift');

    await pressText('Discard');

    expect(screen.queryByLabelText('Squad name')).toBeNull();
  });
});

describe('closing the sheet of a form', () => {
  async function closeRenameSheet(name) {
    const pairedApp = await createPairedApp();
    const testApp = await renderApp(
      pairedApp,
      pairedApp.server.name,
      'Devices',
      'Smart Alarm',
      'Rename',
    );
    typeText('Name', name);
    await testApp.performAction(() =>
      fireEvent.press(
        screen.getByLabelText('Close sheet', { includeHiddenElements: true }),
      ),
    );
    return testApp;
  }

  it('asks nothing if the form is unchanged', async () => {
    await closeRenameSheet('Smart Alarm');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('asks, and keeps the text after "Keep editing"', async () => {
    const { pressText } = await closeRenameSheet('Roof');

    await pressText('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof');
  });
});
