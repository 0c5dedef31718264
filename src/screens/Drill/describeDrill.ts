import type { Drill } from '../../types/squad';

export function describeDrillResult({ members }: Drill): string {
  const responseCount = members.filter(({ respondedAt }) => respondedAt).length;
  return `${responseCount} of ${members.length} answered`;
}
