import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { RadioRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAlarmSettings } from '../../../hooks/useAlarmSettings';
import type { AlarmSource } from '../../../types/device';

const PRIORITY_OPTIONS = [
  {
    alertPriority: 'high',
    icon: 'alarm-outline',
    title: 'Wakes me',
    subtitle: 'Rings for 10 minutes, even on silent',
  },
  {
    alertPriority: 'normal',
    icon: 'chatbox-outline',
    title: 'Notifies me',
    subtitle: 'One ordinary notification',
  },
] as const;

export function PrioritySection({ device }: { device: AlarmSource }) {
  const { setPriority } = useAlarmSettings();
  return (
    <Section title="When it trips">
      <ListCard>
        {PRIORITY_OPTIONS.map(({ alertPriority, icon, ...labels }) => {
          const isSelected = alertPriority === device.alertPriority;
          return (
            <RadioRow
              key={alertPriority}
              {...labels}
              leading={
                <IconTile icon={icon} tone={isSelected ? 'brand' : 'neutral'} />
              }
              isSelected={isSelected}
              onPress={() => setPriority(device, alertPriority)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
