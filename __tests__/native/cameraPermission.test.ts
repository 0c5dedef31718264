import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createCameraPermission } from '../../src/native/cameraPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe.each([
  ['isGranted', check],
  ['requestPermission', request],
])('%s', (method, libraryFunction) => {
  it.each([
    ['android', 'android.permission.CAMERA'],
    ['ios', 'ios.permission.CAMERA'],
  ])('names the camera permission of %s', async (platform, expected) => {
    Platform.OS = platform;

    await createCameraPermission()[method]();

    expect(libraryFunction).toHaveBeenLastCalledWith(expected);
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('maps the result %s to %s', async (result, expected) => {
    libraryFunction.mockResolvedValueOnce(result);

    expect(await createCameraPermission()[method]()).toBe(expected);
  });
});
