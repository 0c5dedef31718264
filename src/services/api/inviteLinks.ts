import {
  APP_LINK_PREFIX,
  INVITE_PATH,
  inviteCodeSchema,
} from '@breachbell/domain';
import { parseBackendUrl } from './backendUrl';

export interface Invitation {
  backendUrl: string;
  inviteCode: string;
}

const MAX_INVITATION_TEXT_LENGTH = 2_000;

// A chat app can append a query to the link.
const INVITE_LINK_PATTERN = new RegExp(
  `(?:^|[\\s(<"“])([^\\s(<"“]+)${INVITE_PATH}/?(?:\\?[^\\s#]*)?#([\\w-]+)`,
  'i',
);

/** Splits `inviteCode` into groups of four, which are easier to read aloud. */
export function formatInviteCode(inviteCode: string): string {
  return inviteCode.replace(/(.{4})(?=.)/g, '$1-');
}

export function formatInviteLink({ backendUrl, inviteCode }: Invitation) {
  return `${backendUrl}${INVITE_PATH}#${formatInviteCode(inviteCode)}`;
}

/** Reduces a pasted link or message to its code, and keeps any other text. */
export function extractInviteCode(text: string): string {
  return text.match(/\b\w{4}-\w{4}-\w{4}\b(?!-)/g)?.pop() ?? text;
}

/** Finds an invite link in `text`, which can be a whole message. */
export function findInvitation(
  text: string,
  options: { isHttpAllowed: boolean },
): Invitation | null {
  const [, address = '', code] =
    INVITE_LINK_PATTERN.exec(text.slice(0, MAX_INVITATION_TEXT_LENGTH)) ?? [];
  const { backendUrl } = parseBackendUrl(address, options);
  const inviteCode = inviteCodeSchema.safeParse(code).data;
  return backendUrl && inviteCode ? { backendUrl, inviteCode } : null;
}

/** Parses the URL with which the invite page opens the app. */
export function parseAppLink(
  url: string,
  options: { isHttpAllowed: boolean },
): Invitation | null {
  try {
    const link = decodeURIComponent(url.replace(APP_LINK_PREFIX, ''));
    return findInvitation(link, options);
  } catch {
    // `decodeURIComponent` throws on a truncated escape sequence.
    return null;
  }
}
