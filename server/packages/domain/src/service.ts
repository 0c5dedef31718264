/** Identifies the backend in `GET /health`. */
export const SERVICE_NAME = 'breachbell';

/** The app accepts only a backend of the same version. */
export const API_VERSION = 2;

export const MAX_SIGNUP_KEY_LENGTH = 200;

/**
 * An invite link is the backend's origin, this path, and the code as the
 * fragment. Browsers do not send a fragment, so no server or proxy can log it.
 */
export const INVITE_PATH = '/invite';

/** Followed by a percent-encoded invite link, it opens the app. */
export const APP_LINK_PREFIX = 'breachbell://invite?link=';
