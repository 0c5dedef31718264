import type { RaidResponse } from '@breachbell/domain';

export const RAID_RESPONSE_LABELS: Record<RaidResponse, string> = {
  confirmed: "It's real, I'm on it",
  unavailable: "Can't come",
  falseAlarm: 'False alarm',
};

export const SHORT_RESPONSE_LABELS: Record<RaidResponse, string> = {
  ...RAID_RESPONSE_LABELS,
  confirmed: 'On it',
};
