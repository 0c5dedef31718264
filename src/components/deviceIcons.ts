import type { IconName } from './Icon';
import type { DeviceType } from '@breachbell/companion';

export const DEVICE_ICONS: Record<DeviceType, IconName> = {
  alarm: 'notifications-outline',
  switch: 'flash-outline',
  storage: 'cube-outline',
};
