import { isDeviceMuted } from '@breachbell/domain';
import { useClock } from '../../../hooks/useClock';
import { DeviceLinkRow } from './DeviceLinkRow';
import type { DeviceRowProps } from './DeviceLinkRow';

const BADGES = {
  high: { label: 'Wakes me', tone: 'success' },
  normal: { label: 'Notifies me', tone: 'neutral' },
  muted: { label: 'Muted', tone: 'warning' },
} as const;

export function AlarmRow({ device, isLive }: DeviceRowProps) {
  const isMuted = isDeviceMuted(device, useClock().currentTime);
  const badge = BADGES[isMuted ? 'muted' : device.alertPriority];
  return (
    <DeviceLinkRow
      device={device}
      isHighlighted={isLive && !isMuted}
      icon={isMuted ? 'notifications-off-outline' : undefined}
      badge={isLive ? badge : { ...badge, tone: 'neutral' }}
    />
  );
}
