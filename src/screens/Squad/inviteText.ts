import type { Squad } from '../../types/squad';

/** Splits `inviteCode` into groups of four, which are easier to read aloud. */
export function formatInviteCode(inviteCode: string): string {
  return inviteCode.replace(/(.{4})(?=.)/g, '$1-');
}

export function formatInvitation({ name, inviteCode }: Squad): string {
  return `Join ${name} on Breachbell, so a raid wakes us all. Open Account, then Squad, and enter this code: ${formatInviteCode(inviteCode)}`;
}

/** Reduces a pasted invitation to its code, and keeps any other text. */
export function extractInviteCode(text: string): string {
  return /enter this code: (\w{4}-\w{4}-\w{4})/.exec(text)?.[1] ?? text;
}
