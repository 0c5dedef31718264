import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SPACING } from '../../../theme';
import { CardSegment } from './CardSegment';
import { EventRow } from './EventRow';
import type { HistoryEvent } from '../../../types/historyEvent';
import type { EventRowData } from '../buildHistoryRows';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface DeletableEventRowProps {
  row: EventRowData;
  onOpen: (event: HistoryEvent) => void;
}

export function DeletableEventRow({ row, onOpen }: DeletableEventRowProps) {
  const { event, isFromEarlierDay, isCardStart, isCardEnd } = row;
  const { history } = useStores();
  const { colors } = useTheme();
  const [swipedEventId, setSwipedEventId] = useState<string | null>(null);
  const deleteEvent = () => history.deleteEvent(event);
  const renderDeleteButton = () => (
    <Touchable
      aria-hidden={swipedEventId !== event.id}
      onPress={deleteEvent}
      style={[styles.button, { backgroundColor: colors.destructive }]}
    >
      <Icon name="trash-outline" size={22} color="onDestructive" />
      <Typography variant="badge" color="onDestructive">
        Delete
      </Typography>
    </Touchable>
  );
  return (
    <CardSegment isCardStart={isCardStart} isCardEnd={isCardEnd}>
      {/* The key stops a recycled row from inheriting the swipe offset. */}
      <ReanimatedSwipeable
        key={event.id}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setSwipedEventId(event.id)}
        onSwipeableWillClose={() => setSwipedEventId(null)}
        renderRightActions={renderDeleteButton}
      >
        <EventRow
          event={event}
          showsDay={isFromEarlierDay}
          // A swipe can also end as a press.
          onPress={() => swipedEventId !== event.id && onOpen(event)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteEvent}
        />
      </ReanimatedSwipeable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
