import type { Server } from '../types/server';

/** A wipe removes every device and base, so what predates it is obsolete. */
export function isBeforeWipe(time: number, server: Server | undefined) {
  return time < (server?.wipeTime ?? 0);
}
