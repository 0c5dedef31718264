import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useTheme } from '../../../hooks/useTheme';
import { SIZE, SPACING } from '../../../theme';
import { describeRaidSize, getRaidBadge } from '../../Raid/describeRaid';
import { CardSegment } from './CardSegment';
import type { Raid } from '../../../types/raid';

export function RaidHeaderRow({ raid }: { raid: Raid }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const badge = getRaidBadge(raid, useClock());
  return (
    <CardSegment isCardStart isCardEnd={false}>
      <Touchable
        accessibilityHint="Opens the raid's timeline"
        onPress={() => navigation.navigate('RaidTimeline', { raidId: raid.id })}
        style={[styles.row, { backgroundColor: colors.surfaceRaised }]}
      >
        <View style={styles.summary}>
          <Typography variant="subheading">Raid</Typography>
          <Typography variant="caption" color="textSecondary">
            {describeRaidSize(raid)}
          </Typography>
        </View>
        {badge && <Badge {...badge} />}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
