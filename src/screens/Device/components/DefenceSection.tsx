import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import type { Device } from '../../../types/device';

export function DefenceSection({ device }: { device: Device }) {
  const { devices } = useStores();
  return (
    <Section title="During a raid">
      <ListCard>
        <ToggleRow
          title="Pin to Defences"
          subtitle="Shows it on the Raid screen. It switches only when you tap it."
          value={device.isPinned}
          onValueChange={(isPinned) =>
            devices.updateDeviceLocally(device.id, { isPinned })
          }
        />
      </ListCard>
    </Section>
  );
}
