import type { ColorName } from './colors';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

/** For titles and icons, which need the primary text colour when neutral. */
export const STRONG_TONE_COLORS: typeof TONE_COLORS = {
  ...TONE_COLORS,
  neutral: { ...TONE_COLORS.neutral, foreground: 'textPrimary' },
};
