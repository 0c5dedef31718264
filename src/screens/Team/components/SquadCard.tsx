import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SquadRow } from '../../../components/SquadRow';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { InviteButton } from '../../Squad/components/InviteButton';

export const SquadCard = observer(function SquadCard() {
  const { squad } = useStores().squad;
  return (
    <Card style={styles.card}>
      <SquadRow tone="brand" />
      {squad && (
        <View style={styles.invitation}>
          <InviteButton label="Invite a teammate" variant="secondary" />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  invitation: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
