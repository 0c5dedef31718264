import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING, STRONG_TONE_COLORS } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  isTitleLarge?: boolean;
  /** Limits the title to one line. Use it for names. */
  isTitleTruncated?: boolean;
  message?: string;
  /** A text button beside the title. */
  inlineAction?: LabeledAction;
  /** A full-width button below the message. */
  primaryAction?: LabeledAction;
}

export function Banner({
  tone,
  icon,
  title,
  isTitleLarge = false,
  isTitleTruncated = false,
  message,
  inlineAction,
  primaryAction,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = STRONG_TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.header, isTitleLarge && styles.largeHeader]}>
        <View style={styles.title}>
          <Icon name={icon} size={isTitleLarge ? 28 : 20} color={foreground} />
          <Typography
            variant={isTitleLarge ? 'heading' : 'bodyStrong'}
            color={foreground}
            numberOfLines={isTitleTruncated ? 1 : undefined}
            style={styles.titleText}
          >
            {title}
          </Typography>
        </View>
        {inlineAction && <TextButton {...inlineAction} color="textPrimary" />}
      </View>
      {message !== undefined && (
        <View style={styles.body}>
          <Typography>{message}</Typography>
          {primaryAction && <Button {...primaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  largeHeader: { paddingTop: SPACING.xs },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  titleText: { flexShrink: 1 },
  body: { gap: SPACING.md, marginTop: -SPACING.xs, paddingBottom: SPACING.lg },
});
