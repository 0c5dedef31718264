import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { createSignedInApp } from '../../../../test/createTestApp';
import { buildAlarmMessage } from '../../../../test/factories';
import { renderApp } from '../../support/renderApp';

function TimePicker(props) {
  return <View testID="time-picker" {...props} />;
}

async function openPicker(platform) {
  const testApp = await renderApp(
    await createSignedInApp({ services: { TimePicker } }),
    'Alerts',
  );
  jest.replaceProperty(Platform, 'OS', platform);
  await testApp.pressText('Quiet hours', 'From');
  return {
    ...testApp,
    sendPickerEvent: (...event) =>
      testApp.performAction(() =>
        fireEvent(screen.getByTestId('time-picker'), ...event),
      ),
  };
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it.each(['android', 'ios'])(
  'shows the time that was picked on %s',
  async (platform) => {
    const { sendPickerEvent } = await openPicker(platform);

    await sendPickerEvent('change', 23 * 60 + 30);

    expect(screen.getByLabelText('From 23:30')).toBeOnTheScreen();
  },
);

describe('on Android', () => {
  it("opens the system's dialog without a sheet", async () => {
    await openPicker('android');

    expect(screen.getByTestId('time-picker')).toBeOnTheScreen();
    expect(screen.queryByText('Done')).toBeNull();
  });

  it('unmounts the dialog, which would cover the Raid screen', async () => {
    const { deliverMessage } = await openPicker('android');

    await deliverMessage(buildAlarmMessage());

    expect(
      screen.queryByTestId('time-picker', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('unmounts a closed dialog, so that the next press opens another', async () => {
    const { sendPickerEvent } = await openPicker('android');

    await sendPickerEvent('close');

    expect(screen.queryByTestId('time-picker')).toBeNull();
  });
});

describe('on iOS', () => {
  it('shows the picker in a sheet until Done is pressed', async () => {
    const { pressText } = await openPicker('ios');
    expect(screen.getByTestId('time-picker')).toBeOnTheScreen();

    await pressText('Done');

    expect(screen.queryByTestId('time-picker')).toBeNull();
  });
});
