import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../hooks/useTheme';
import { SPACING } from '../../../theme';
import type { BadgeProps } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  description: string;
  badge: BadgeProps;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  icon,
  title,
  description,
  badge,
  isBusy,
  disabled,
  onPress,
}: ChoiceCardProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={`${description} ${badge.label}.`}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} tone="brand" />
        <View style={styles.text}>
          <Typography variant="subheading">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        </View>
        <View style={styles.indicator}>
          {isBusy ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingRight: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  badge: { flexDirection: 'row', marginTop: SPACING.xs },
  indicator: { width: 20, alignItems: 'center', justifyContent: 'center' },
});
