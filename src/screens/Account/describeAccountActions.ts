import { formatDayAndTime } from '../../utils/formatTime';
import type { Clock } from '../../utils/formatTime';

function describeLock(lockedUntil: number | null, clock: Clock) {
  return (
    lockedUntil !== null &&
    `Rust+ is locked, so nobody can sign in with Steam on this phone until ${formatDayAndTime(lockedUntil, clock)}.`
  );
}

function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function describeSignOut(lockedUntil: number | null, clock: Clock) {
  return joinParagraphs(
    'All alerts stop, and so does your alert link. Sign in again on this phone to get your servers, History and squad back.',
    describeLock(lockedUntil, clock),
  );
}

interface DeletionContext {
  hasGameSignIn: boolean;
  hasOtherPlayers: boolean;
  lockedUntil: number | null;
}

export function describeDeletion(
  { hasGameSignIn, hasOtherPlayers, lockedUntil }: DeletionContext,
  clock: Clock,
): string {
  return joinParagraphs(
    "This erases everything Breachbell keeps about you, on this phone and on its service: servers, devices, markers, History and your place in your squad. All alerts stop. It can't be undone.",
    hasOtherPlayers && 'Players who signed out on this phone keep their data.',
    hasGameSignIn &&
      "Facepunch keeps your Rust+ pairings and its own list of your recent alarms. Breachbell can't erase those, and they return if you sign in again.",
    describeLock(lockedUntil, clock),
  );
}
