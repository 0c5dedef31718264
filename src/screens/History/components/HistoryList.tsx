import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/Section';
import { SkeletonList } from '../../../components/Skeleton';
import { StorageFailureBanner } from '../../../components/StorageFailureBanner';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { formatDay } from '../../../utils/formatTime';
import { buildHistoryRows } from '../buildHistoryRows';
import { DeletableEventRow } from './DeletableEventRow';
import { RaidHeaderRow } from './RaidHeaderRow';
import type { HistoryFilter } from '../../../stores/alarms/HistoryStore';
import type { HistoryEvent } from '../../../types/historyEvent';
import type { HistoryRow } from '../buildHistoryRows';

function DayTitle({ dayStart }: { dayStart: number }) {
  return <SectionTitle title={formatDay(dayStart, useClock())} />;
}

function renderRow(row: HistoryRow, openEvent: (event: HistoryEvent) => void) {
  switch (row.type) {
    case 'day':
      return <DayTitle dayStart={row.dayStart} />;
    case 'raid':
      return <RaidHeaderRow raid={row.raid} />;
    case 'event':
      return <DeletableEventRow row={row} onOpen={openEvent} />;
  }
}

interface HistoryListProps extends HistoryFilter {
  onOpenEvent: (event: HistoryEvent) => void;
}

export const HistoryList = observer(function HistoryList({
  onOpenEvent,
  ...filter
}: HistoryListProps) {
  const { history, raids } = useStores();
  const bottomInset = useBottomInset();
  if (!history.isLoaded) {
    return (
      <ScrollContent>
        <SkeletonList rowCount={4} />
      </ScrollContent>
    );
  }
  const rows = buildHistoryRows(history.getEvents(filter), raids.allRaids);
  if (rows.length === 0) {
    const isFiltered = history.hasEvents(null);
    return (
      <ScrollContent>
        <StorageFailureBanner />
        <EmptyState
          icon={isFiltered ? 'funnel-outline' : 'moon-outline'}
          title={isFiltered ? 'Nothing matches.' : 'All quiet.'}
          message={
            isFiltered
              ? 'Choose another server or kind of event.'
              : 'Raids, device warnings and outages will show up here.'
          }
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      ListHeaderComponent={StorageFailureBanner}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item, onOpenEvent)}
      // A new event is inserted at the top, and must not stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomInset,
      }}
    />
  );
});
