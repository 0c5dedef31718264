export type CompanionRejection =
  'accountLocked' | 'companionRefused' | 'companionTokenExpired';

/** The companion token, and whether the service currently accepts it. */
export interface CompanionAccess {
  readonly token: string | null;
  /** While it is set, no automatic REST request may be sent. */
  readonly rejection: CompanionRejection | null;
  adoptToken(token: string): Promise<void>;
  reportRejection(rejection: CompanionRejection): void;
}
