/** Converts Unix seconds to epoch milliseconds. The game sends 0 for never. */
export function convertOptionalTime(unixSeconds: number): number | null {
  return unixSeconds === 0 ? null : unixSeconds * 1000;
}

export function convertOptionalId(steamId: string): string | null {
  return steamId === '0' ? null : steamId;
}

export function hasFinitePosition({ x, y }: { x: number; y: number }): boolean {
  return Number.isFinite(x) && Number.isFinite(y);
}
