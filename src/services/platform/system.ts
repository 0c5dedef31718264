import type { GameSocket, GameSocketHandlers } from '@breachbell/companion';

export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state, and then whenever connectivity or
   * the default network changes. A change from Wi-Fi to mobile data repeats
   * `true`; nothing else does.
   */
  onChange(listener: (isConnected: boolean) => void): void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): void;
}

export interface SystemFeatures {
  uses24HourClock(): boolean;
  openAppSettings(): Promise<void>;
  copyText(text: string): void;
  /** Opens the share sheet. */
  shareText(text: string): Promise<void>;
  /**
   * Calls `listener` with the URL that launched the user interface, and with each
   * later one. Returns the function that unsubscribes.
   */
  subscribeToLinks(listener: (url: string) => void): () => void;
  setKeepAwake(isEnabled: boolean): void;
  clearLoginCookies(): Promise<void>;
  hideSplashScreen(): void;
}

export type CompanionSocketFactory = (
  url: string,
  protocols: string[],
  handlers: GameSocketHandlers,
) => GameSocket;
