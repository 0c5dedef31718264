import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ActionRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import { isDeviceUnavailable } from '../../../services/devices/deviceRules';
import { SPACING } from '../../../theme';
import { useAlarmBadge } from './AlarmRow';
import { DeviceLinkRow, useDeviceRow } from './DeviceLinkRow';
import type { DeviceRowProps } from './DeviceLinkRow';

export const SwitchRow = observer(function SwitchRow({
  device,
  isLive,
}: DeviceRowProps) {
  const { switches } = useStores();
  const isOn = switches.getValue(device);
  const isPending = switches.isPending(device);
  const icon = isOn ? 'flash-outline' : 'flash-off-outline';
  const row = useDeviceRow(device, isLive && isOn, icon);
  const { isMuted, badge } = useAlarmBadge(device);
  if (isDeviceUnavailable(device)) {
    return <DeviceLinkRow device={device} isHighlighted={false} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ActionRow
          {...row}
          subtitle={isPending ? 'Switching…' : row.subtitle}
          trailing={isMuted && <Badge {...badge} />}
        />
      </View>
      <Toggle
        label={device.name}
        value={isOn}
        isBusy={isPending}
        disabled={!isLive}
        onValueChange={(value) => switches.setValue(device, value)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  details: { flex: 1 },
});
