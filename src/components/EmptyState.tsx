import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme';
import { IconTile } from './IconTile';
import { Typography } from './Typography';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.outline, { borderColor: colors.border }]}>
        <IconTile icon={icon} tone="brand" size={84} isRound />
      </View>
      <Typography role="heading" variant="heading" align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  outline: {
    marginBottom: SPACING.sm,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
