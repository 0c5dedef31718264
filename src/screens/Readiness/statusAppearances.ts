import type { IconName } from '../../components/Icon';
import type { CheckStatus } from '../../stores/readiness/ReadinessCheck';
import type { Tone } from '../../theme';

export const STATUS_APPEARANCES: Record<
  CheckStatus,
  { tone: Tone; checkIcon: IconName; verdictIcon: IconName }
> = {
  failed: {
    tone: 'danger',
    checkIcon: 'close-outline',
    verdictIcon: 'warning-outline',
  },
  warning: {
    tone: 'warning',
    checkIcon: 'alert-outline',
    verdictIcon: 'warning-outline',
  },
  pending: {
    tone: 'neutral',
    checkIcon: 'ellipsis-horizontal-outline',
    verdictIcon: 'shield-outline',
  },
  untested: {
    tone: 'warning',
    checkIcon: 'help-outline',
    verdictIcon: 'help-circle-outline',
  },
  foregroundOnly: {
    tone: 'warning',
    checkIcon: 'phone-portrait-outline',
    verdictIcon: 'phone-portrait-outline',
  },
  wipeUnknown: {
    tone: 'neutral',
    checkIcon: 'eye-off-outline',
    verdictIcon: 'eye-off-outline',
  },
  passed: {
    tone: 'success',
    checkIcon: 'checkmark-outline',
    verdictIcon: 'shield-checkmark-outline',
  },
  info: {
    tone: 'neutral',
    checkIcon: 'information-outline',
    verdictIcon: 'shield-outline',
  },
};
