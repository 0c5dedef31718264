import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/Card';
import { FilterChip } from '../../../components/FilterChip';
import { RadioRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import type { HistoryFilter } from '../../../stores/alarms/HistoryStore';
import type { EventType } from '../../../types/historyEvent';

const ALL_SERVERS = { id: null, name: 'All servers' };

const TYPE_OPTIONS: { type: EventType | null; label: string }[] = [
  { type: null, label: 'All' },
  { type: 'raid', label: 'Raids' },
  { type: 'device', label: 'Devices' },
  { type: 'pairing', label: 'Pairing' },
  { type: 'connection', label: 'Connection' },
];

interface FilterBarProps {
  filter: HistoryFilter;
  onTypeChange: (type: EventType | null) => void;
  /** Without it, the server cannot be changed. */
  onServerChange?: (serverId: string | null) => void;
}

export const FilterBar = observer(function FilterBar({
  filter,
  onTypeChange,
  onServerChange,
}: FilterBarProps) {
  const { servers, history } = useStores();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedServer =
    servers.findKnownServer(filter.serverId) ?? ALL_SERVERS;
  const serverOptions = servers.knownServers.filter(
    ({ id }) => servers.findServer(id) || history.hasEvents(id),
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {onServerChange && (
          <FilterChip
            label={selectedServer.name}
            opensMenu
            isSelected={filter.serverId !== null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {TYPE_OPTIONS.map(({ type, label }) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={type === filter.type}
            onPress={() => onTypeChange(type)}
          />
        ))}
      </ScrollView>
      <BottomSheet onClose={() => setIsPickerOpen(false)}>
        {isPickerOpen && (
          <>
            <Typography role="heading" variant="heading">
              Show events from
            </Typography>
            <ListCard>
              {[ALL_SERVERS, ...serverOptions].map(({ id, name }) => (
                <RadioRow
                  key={id}
                  title={name}
                  isTitleTruncated
                  isSelected={id === filter.serverId}
                  onPress={() => {
                    onServerChange?.(id);
                    setIsPickerOpen(false);
                  }}
                />
              ))}
            </ListCard>
          </>
        )}
      </BottomSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
