import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function Hint({ text }: { text: string }) {
  return (
    <View style={styles.hint}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <Typography variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xs },
  text: { flex: 1 },
});
