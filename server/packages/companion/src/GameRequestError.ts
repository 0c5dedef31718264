/**
 * `code` is the game's error string, such as `not_found`, or one of
 * `not_connected`, `request_timeout`, `send_failed` and `empty_response`.
 */
export class GameRequestError extends Error {
  readonly code: string;

  constructor(errorText: string) {
    // The text comes from the game server and ends up in logs and responses.
    const code = /^\w{1,64}$/.test(errorText) ? errorText : 'unknown_error';
    super(`Game request failed with code ${code}`);
    this.code = code;
    this.name = 'GameRequestError';
  }
}
