import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { DEVICE_ICONS } from '../../../components/deviceIcons';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { isDeviceUnavailable } from '../../../services/devices/deviceRules';
import { describeDevice } from '../describeDevice';
import type { BadgeProps } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import type { Device } from '../../../types/device';

export interface DeviceRowProps {
  device: Device;
  /** Cached state is drawn without colour. */
  isLive: boolean;
}

/** Returns the row properties that every kind of device shares. */
export function useDeviceRow(
  device: Device,
  isHighlighted: boolean,
  icon: IconName = DEVICE_ICONS[device.type],
) {
  const navigation = useNavigation();
  const availableTone = isHighlighted ? 'brand' : 'neutral';
  const tone = isDeviceUnavailable(device) ? 'danger' : availableTone;
  return {
    leading: <IconTile icon={icon} tone={tone} />,
    title: device.name,
    isTitleTruncated: true,
    subtitle: describeDevice(device, useClock()),
    onPress: () =>
      navigation.navigate('Device', {
        serverId: device.serverId,
        deviceId: device.id,
      }),
  };
}

interface DeviceLinkRowProps {
  device: Device;
  isHighlighted: boolean;
  icon?: IconName;
  badge?: BadgeProps;
}

export function DeviceLinkRow({
  device,
  isHighlighted,
  icon,
  badge,
}: DeviceLinkRowProps) {
  return (
    <LinkRow
      {...useDeviceRow(device, isHighlighted, icon)}
      trailing={
        isDeviceUnavailable(device) ? (
          <Badge
            label={device.availability === 'missing' ? 'Missing' : 'No access'}
            tone="danger"
          />
        ) : (
          badge && <Badge {...badge} />
        )
      }
    />
  );
}

export function WipedDeviceRow({ device }: DeviceRowProps) {
  return (
    <LinkRow {...useDeviceRow(device, false)} subtitle="Gone with the wipe" />
  );
}
