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
import { capitalizeText } from '../../../utils/formatText';
import { formatAge, formatDuration } from '../../../utils/formatTime';
import { describeCoverage } from '../../Readiness/describeCoverage';
import { STATUS_APPEARANCES } from '../../Readiness/statusAppearances';
import type { Statistic } from '../../../components/StatisticsRow';
import type { AccountStores } from '../../../stores/AccountStores';
import type { Clock } from '../../../utils/formatTime';

const CARD_COLORS = {
  success: { title: 'onAccent', text: 'onAccent', surface: 'accent' },
  neutral: {
    title: 'textPrimary',
    text: 'textPrimary',
    surface: 'surfaceRaised',
  },
  warning: { title: 'warning', text: 'textPrimary', surface: 'warningSurface' },
} as const;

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
      label: 'Last alarm',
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
  const { readinessStatus, worstCheck, coverages } = useReadiness();
  const isReady = readinessStatus === 'passed';
  const { tone, verdictIcon } = STATUS_APPEARANCES[readinessStatus];
  const cardColors = CARD_COLORS[tone === 'danger' ? 'warning' : tone];
  return (
    <Touchable
      accessibilityHint="Opens the readiness check"
      onPress={() => navigation.navigate('Readiness')}
      style={[
        styles.card,
        { backgroundColor: colors[cardColors.surface] },
        tone === 'neutral' && [styles.outlined, { borderColor: colors.border }],
      ]}
    >
      {isReady && <CardGradientFill />}
      <View style={styles.verdict}>
        <Icon name={verdictIcon} size={42} color={cardColors.title} />
        <View style={styles.verdictText}>
          <Typography variant="heading" color={cardColors.title}>
            {VERDICTS[readinessStatus]}
          </Typography>
          <Typography variant="caption" color={cardColors.text}>
            {worstCheck?.detail ?? describeCoverage(coverages)}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} color={cardColors.title} />
      </View>
      {isReady && (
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
  outlined: { borderWidth: 1, padding: SPACING.lg - 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  verdictText: { flex: 1 },
  statistics: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
