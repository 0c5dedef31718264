import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useClock } from '../../hooks/useClock';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { DrillResults } from './components/DrillResults';
import type { ScreenProps } from '../../navigation/routes';

const DrillOutcome = observer(function DrillOutcome() {
  const { latestDrill } = useStores().drills;
  if (latestDrill) {
    return <DrillResults drill={latestDrill} />;
  }
  return (
    <EmptyState
      icon="megaphone-outline"
      title="No answers to show."
      message="The answers appear here while you're connected and in the squad."
    />
  );
});

export const DrillScreen = observer(function DrillScreen({
  navigation,
}: ScreenProps<'Drill'>) {
  const { drills, squad } = useStores();
  const { currentTime } = useClock();
  const unansweredDrill = drills.findUnansweredDrill(currentTime);
  const guardStyle = usePressGuard(unansweredDrill?.id);

  // Not on unmount: Android can destroy the activity while the alarm plays.
  useEffect(
    () => navigation.addListener('beforeRemove', () => drills.stopRinging()),
    [navigation, drills],
  );

  return (
    <ScrollScreen
      header={<StackHeader title="Drill" subtitle={squad.squad?.name} />}
    >
      {unansweredDrill ? (
        <View style={[styles.prompt, guardStyle]}>
          <EmptyState
            icon="megaphone-outline"
            title="This is a drill, not a raid."
            message={`${unansweredDrill.senderName} is checking who would wake up.`}
          />
          <Button label="I'm awake" onPress={() => drills.respondToDrill()} />
        </View>
      ) : (
        <DrillOutcome />
      )}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
