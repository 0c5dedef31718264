import { HTTPException } from 'hono/http-exception';
import { DEFAULT_PLAYER, TEST_PLAYERS } from '../sampleData';
import { decodeAuthToken } from './authToken';
import { CompanionAccount } from './CompanionAccount';

type Authentication =
  { status: 200; account: CompanionAccount } | { status: 403 | 423 };

export class AccountRegistry {
  readonly accounts = TEST_PLAYERS.map(
    (player) => new CompanionAccount(player),
  );
  private activeSteamId: string | null = null;

  /** `steamId` defaults to the player who signed in last. */
  getAccount(
    steamId = this.activeSteamId ?? DEFAULT_PLAYER.steamId,
  ): CompanionAccount {
    const account = this.accounts.find(
      ({ player }) => player.steamId === steamId,
    );
    if (!account) {
      throw new HTTPException(404, {
        message: `steamId must belong to a test player, received ${steamId}`,
      });
    }
    return account;
  }

  /** Returns a new auth token. */
  signIn(steamId: string): string {
    const account = this.getAccount(steamId);
    account.isSignedIn = true;
    this.activeSteamId = steamId;
    return account.issueToken();
  }

  authenticateToken(token: string): Authentication {
    const payload = decodeAuthToken(token);
    if (!payload || payload.exp * 1000 <= Date.now()) {
      return { status: 403 };
    }
    const account = this.getAccount(payload.steamId);
    if (payload.version < account.tokenVersion) {
      return { status: 403 };
    }
    // The token may have been issued before the simulator restarted.
    account.isSignedIn = true;
    this.activeSteamId ??= payload.steamId;
    return account.isLocked ? { status: 423 } : { status: 200, account };
  }
}
