import type { ReadinessCheck } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';

export function checkKeepAwake({
  keepAwake,
  phone,
}: ReadinessSources): ReadinessCheck {
  if (!keepAwake.isActive) {
    return {
      status: 'foregroundOnly',
      code: 'foregroundOnly',
      title: 'Bedside mode is off',
      detail: "Without Bedside mode, a locked iPhone won't ring.",
      fix: { type: 'openKeepAwake', label: 'Start Bedside mode' },
    };
  }
  if (phone.ambientStatus === 'interrupted') {
    return {
      status: 'warning',
      code: 'foregroundOnly',
      title: "The sleep sound can't play",
      detail:
        'A call or another app has taken over the sound. Keep Breachbell on screen until it plays again.',
    };
  }
  return {
    status: 'passed',
    title: 'Bedside mode is on',
    detail:
      phone.ambientStatus === 'playing'
        ? 'You can lock your phone'
        : 'Keep Breachbell on screen',
  };
}

export function checkAudioOutput({
  phone,
}: ReadinessSources): ReadinessCheck[] {
  if (!phone.hasExternalOutput) {
    return [];
  }
  return [
    {
      status: 'warning',
      code: 'volumeLow',
      title: 'Headphones are connected',
      detail:
        'A raid would ring only in your headphones or wireless speaker. Disconnect them.',
    },
  ];
}
