import { isDeviceMuted } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { IconTile } from '../../../components/IconTile';
import { ActionRow } from '../../../components/ListRow';
import { MutedBanner } from '../../../components/MutedBanner';
import { Section } from '../../../components/Section';
import { useAlarmSettings } from '../../../hooks/useAlarmSettings';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { isDevice } from '../../../types/device';
import { HOUR_MS } from '../../../utils/durations';
import type { AlarmSource } from '../../../types/device';

const MUTE_OPTIONS = [
  { title: 'Mute for 1 hour', icon: 'timer-outline', durationMs: HOUR_MS },
  { title: 'Mute for 8 hours', icon: 'moon-outline', durationMs: 8 * HOUR_MS },
  {
    title: 'Mute until I unmute it',
    icon: 'notifications-off-outline',
    durationMs: null,
  },
] as const;

export const MuteSection = observer(function MuteSection({
  device,
}: {
  device: AlarmSource;
}) {
  const { squad } = useStores().squad;
  const { muteSource } = useAlarmSettings();
  const isAlarm = !isDevice(device) || device.type === 'alarm';
  const isMuted = isDeviceMuted(device, useClock().currentTime);
  return (
    <Section title="Mute">
      {isMuted ? (
        <MutedBanner device={device} />
      ) : (
        <ListCard>
          {MUTE_OPTIONS.map(({ title, icon, durationMs }) => (
            <ActionRow
              key={title}
              leading={<IconTile icon={icon} />}
              title={title}
              onPress={() => muteSource(device, durationMs)}
            />
          ))}
        </ListCard>
      )}
      {squad && isAlarm && (
        <Hint text="While it's muted or only notifies you, you don't share it with your squad." />
      )}
    </Section>
  );
});
