import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { CameraPermission } from '../services/platform/alerting';

export function createCameraPermission(): CameraPermission {
  const permission =
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.CAMERA
      : PERMISSIONS.IOS.CAMERA;
  return {
    isGranted: async () => (await check(permission)) === RESULTS.GRANTED,
    requestPermission: async () =>
      (await request(permission)) === RESULTS.GRANTED,
  };
}
