import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorBanner } from '../../src/components/ErrorBanner';
import { TextField } from '../../src/components/TextField';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

it('announces the error of a field when it appears', () => {
  const { rerender } = render(<TextField label="Name" value="" />);

  rerender(<TextField label="Name" value="" errorMessage="Enter a name." />);

  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

it('announces a banner once', () => {
  const { rerender } = render(<ErrorBanner message="Offline" />);

  rerender(<ErrorBanner message="Offline" />);

  expect(announceForAccessibility.mock.calls).toEqual([['Offline']]);
});

it('announces no banner of a covered screen', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <ErrorBanner message="Offline" />
    </NavigationContext>,
  );

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
