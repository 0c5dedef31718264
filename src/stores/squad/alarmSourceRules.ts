import type { AlarmSource } from '../../types/squad';

export function isSourceWatched({ members }: AlarmSource): boolean {
  return members.some(({ watchedBy }) => watchedBy !== null);
}
