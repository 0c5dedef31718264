import { isSameWipe } from '@breachbell/companion';
import { isBeforeWipe } from '../../utils/isBeforeWipe';
import type { UserMarker } from '../../types/marker';
import type { Server } from '../../types/server';

/** Whether `marker` was last saved on an earlier map than the current one. */
export function isFromLastWipe(
  { wipeTime, updatedAt }: Pick<UserMarker, 'wipeTime' | 'updatedAt'>,
  server: Server,
): boolean {
  return wipeTime === null
    ? isBeforeWipe(updatedAt, server)
    : isBeforeWipe(wipeTime, server) &&
        !isSameWipe(wipeTime, server.wipeTime ?? 0);
}
