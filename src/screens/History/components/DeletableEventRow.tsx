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
import type { CardEdges } from '../buildHistoryRows';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function DeletableEventRow({
  event,
  ...edges
}: CardEdges & { event: HistoryEvent }) {
  const { history } = useStores();
  const { colors } = useTheme();
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const deleteEvent = () => history.deleteEvent(event);
  const renderDeleteButton = () => (
    <Touchable
      aria-hidden={openEventId !== event.id}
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
    <CardSegment {...edges}>
      {/* The key stops a recycled row from inheriting the swipe offset. */}
      <ReanimatedSwipeable
        key={event.id}
        overshootRight={false}
        onSwipeableWillOpen={() => setOpenEventId(event.id)}
        onSwipeableWillClose={() => setOpenEventId(null)}
        renderRightActions={renderDeleteButton}
      >
        <EventRow
          event={event}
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
