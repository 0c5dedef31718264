import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { useStores } from '../../../hooks/useStores';
import { describeRemoval } from '../../../stores/squad/membershipEffects';

/** The Squad tab of a player who is in no squad. */
export const SquadIntroduction = observer(function SquadIntroduction() {
  const { squad } = useStores();
  const navigation = useNavigation();
  const removal =
    squad.removedSquadName && describeRemoval(squad.removedSquadName);
  return (
    <ScrollScreen header={<TabHeader title="Squad" />}>
      {removal && (
        <Banner
          tone="warning"
          icon="exit-outline"
          title={removal.title}
          message={removal.body}
          inlineAction={{ label: 'OK', onPress: () => squad.dismissRemoval() }}
        />
      )}
      <EmptyState
        icon="megaphone-outline"
        title="One alarm wakes everyone."
        message="In a squad, a raid rings every phone and you see who's coming. Your teammates don't need to sign in with Steam."
      />
      <Button
        label="Create a squad"
        onPress={() => navigation.navigate('SquadForm', { mode: 'create' })}
      />
      <Button
        label="Join with a code"
        variant="secondary"
        onPress={() => navigation.navigate('SquadForm', { mode: 'join' })}
      />
    </ScrollScreen>
  );
});
