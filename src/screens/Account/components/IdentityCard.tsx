import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Typography } from '../../../components/Typography';

function maskPlatformId(platformId: string): string {
  return `${platformId.slice(0, 4)} •••• •••• ${platformId.slice(-4)}`;
}

export function IdentityCard({ platformId }: { platformId: string | null }) {
  return (
    <Card style={styles.card}>
      <IconTile icon="person-outline" tone="brand" size={56} isRound />
      <View accessible style={styles.text}>
        <Typography variant="caption" color="textSecondary">
          Steam ID
        </Typography>
        <Typography variant="heading">
          {platformId ? maskPlatformId(platformId) : 'Not signed in'}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
