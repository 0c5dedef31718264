import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { CardGradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { useReadiness } from '../../../hooks/useReadiness';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { VERDICTS } from '../../../stores/readiness/getReadiness';
import { RADIUS, SPACING } from '../../../theme';
import { capitalizeText, formatCount } from '../../../utils/formatText';
import { formatAge, formatDuration } from '../../../utils/formatTime';
import { STATUS_APPEARANCES } from '../../Readiness/statusAppearances';
import type { Statistic } from '../../../components/StatisticsRow';
import type { AccountStores } from '../../../stores/AccountStores';
import type { Clock } from '../../../utils/formatTime';

function describeCoverage({ servers, devices }: AccountStores): string {
  const { monitoredServers } = servers;
  const alarms = monitoredServers.flatMap(({ id }) =>
    devices.getActiveAlarms(id),
  );
  return monitoredServers.length > 0
    ? `${formatCount(alarms.length, 'alarm')} on ${formatCount(monitoredServers.length, 'server')}`
    : 'Through your squad and alert link';
}

function getStatistics(stores: AccountStores, clock: Clock): Statistic[] {
  const { lastAlarmAt } = stores.servers;
  const { expiresAt } = stores.companion;
  const memberCount = stores.squad.squad?.members.length;
  const isSignedIn =
    expiresAt !== null && !stores.companion.getSignInProblem(clock.currentTime);
  return [
    {
      value:
        lastAlarmAt === null
          ? 'Never'
          : capitalizeText(formatAge(lastAlarmAt, clock)),
      label: 'Last real test',
    },
    isSignedIn
      ? {
          value: formatDuration(expiresAt - clock.currentTime),
          label: 'Sign-in valid',
        }
      : { value: 'None', label: 'Game sign-in' },
    { value: String(memberCount ?? 'Just you'), label: 'In your squad' },
  ];
}

export const ReadinessCard = observer(function ReadinessCard() {
  const stores = useStores();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const clock = useClock();
  const { readinessStatus, worstCheck, problemCount } = useReadiness();
  const hasProblem = problemCount > 0;
  const titleColor = hasProblem ? 'warning' : 'onAccent';
  return (
    <Touchable
      accessibilityHint="Opens the readiness check"
      onPress={() => navigation.navigate('Readiness')}
      style={[styles.card, { backgroundColor: colors.warningSurface }]}
    >
      {!hasProblem && <CardGradientFill />}
      <View style={styles.verdict}>
        <Icon
          name={STATUS_APPEARANCES[readinessStatus].verdictIcon}
          size={42}
          color={titleColor}
        />
        <View style={styles.verdictText}>
          <Typography variant="heading" color={titleColor}>
            {VERDICTS[readinessStatus]}
          </Typography>
          <Typography
            variant="caption"
            color={hasProblem ? 'textPrimary' : 'onAccent'}
            numberOfLines={3}
          >
            {worstCheck?.detail ?? describeCoverage(stores)}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} color={titleColor} />
      </View>
      {!hasProblem && (
        <View
          style={[styles.statistics, { borderColor: colors.onAccentDivider }]}
        >
          <StatisticsRow
            statistics={getStatistics(stores, clock)}
            color="onAccent"
          />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  verdictText: { flex: 1 },
  statistics: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
