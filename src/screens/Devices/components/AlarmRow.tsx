import { isDeviceMuted } from '@breachbell/domain';
import { useClock } from '../../../hooks/useClock';
import { DeviceLinkRow } from './DeviceLinkRow';
import type { DeviceRowProps } from './DeviceLinkRow';
import type { AlarmSource } from '../../../types/device';

const BADGES = {
  high: { label: 'Wakes me', tone: 'success' },
  normal: { label: 'Notifies me', tone: 'neutral' },
  muted: { label: 'Muted', tone: 'warning' },
} as const;

export function useAlarmBadge(alarm: AlarmSource) {
  const isMuted = isDeviceMuted(alarm, useClock().currentTime);
  return { isMuted, badge: BADGES[isMuted ? 'muted' : alarm.alertPriority] };
}

export function AlarmRow({ device, isLive }: DeviceRowProps) {
  const { isMuted, badge } = useAlarmBadge(device);
  const tone = isLive ? badge.tone : 'neutral';
  const hasAnswered = device.availability !== null;
  return (
    <DeviceLinkRow
      device={device}
      isHighlighted={isLive && hasAnswered && !isMuted}
      icon={isMuted ? 'notifications-off-outline' : undefined}
      badge={hasAnswered || isMuted ? { ...badge, tone } : undefined}
    />
  );
}
