import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { DARK_COLORS, RADIUS, SPACING, TONE_COLORS } from '../../../theme';
import type { LabeledAction } from '../../../components/Banner';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme';

/** Larger text would push the controls off a small screen. */
const MAX_FONT_SCALE = 1.3;

interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

/** A banner that is compact enough to lie over the map. */
export function NoticeCard({
  tone,
  icon,
  title,
  message,
  action,
}: NoticeCardProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor =
    DARK_COLORS[tone === 'neutral' ? 'backgroundTop' : background];
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <View accessible aria-live="polite" style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={foreground}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </Typography>
        )}
      </View>
      {action && <TextButton {...action} color="textPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, paddingVertical: 11 },
});
