export type CompanionRefusal =
  'accountLocked' | 'companionRefused' | 'companionTokenExpired';

/** The companion token, and whether the service currently accepts it. */
export interface CompanionAccess {
  readonly token: string | null;
  /** While it is set, no automatic REST request may be sent. */
  readonly refusal: CompanionRefusal | null;
  adoptToken(token: string): Promise<void>;
  reportRefusal(refusal: CompanionRefusal): void;
}
