// A game server can report a slightly different `wipeTime` after a restart.
const WIPE_TIME_TOLERANCE_MS = 5 * 60_000;

export function isSameWipe(wipeTime: number, otherWipeTime: number): boolean {
  return Math.abs(wipeTime - otherWipeTime) <= WIPE_TIME_TOLERANCE_MS;
}
