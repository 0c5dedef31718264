import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../test/createTestApp';
import { renderApp } from '../screens/support/renderApp';

// Only Gesture Handler's legacy `ScrollView` reads `simultaneousHandlers`.
jest.mock('react-native-gesture-handler', () => {
  const { ScrollView } = require('react-native');
  return {
    ...jest.requireActual('react-native-gesture-handler'),
    LegacyScrollView: (props) => <ScrollView testID="legacy" {...props} />,
  };
});

it("scrolls simultaneously with the sheet's pan gesture", async () => {
  await renderApp(await createSignedInApp(), 'History', 'All servers');

  expect(screen.getByTestId('legacy').props.simultaneousHandlers).toMatchObject(
    [{ current: { handlerName: 'PanGestureHandler' } }],
  );
});
