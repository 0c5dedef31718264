import type { User } from '../../types/user';

/** Returns the prefix of the keys of a user's records. */
export function getUserNamespace({ id }: User): string {
  return `users/${id}`;
}
