import { when } from 'mobx';
import { AppStore } from './AppStore';
import type { AccountStores } from './AccountStores';
import type { UiStore } from './session/UiStore';
import type { AppServices } from '../services/platform/AppServices';
import type { NotificationInteraction } from '../types/notification';

function handleInteraction(
  { action, target }: NotificationInteraction,
  { playback, raids, drills }: AccountStores,
  ui: UiStore,
): void {
  if (action === 'press') {
    ui.setNavigationTarget(target);
  }
  if (target.type === 'testAlert') {
    playback.closeTestAlert();
  }
  if (target.type === 'drill') {
    return action === 'confirmed'
      ? drills.respondToDrill()
      : drills.stopRinging();
  }
  if (target.type !== 'raid') {
    return;
  }
  if (action === 'press' || action === 'dismiss') {
    raids.stopRinging(target.raidId);
  } else if (action === 'silence') {
    raids.silenceRaid(target.raidId);
  } else {
    raids.respondToRaid(target.raidId, action);
  }
}

/**
 * Call it at module scope: Android starts the process without an activity, and
 * so without rendering anything.
 */
export function startApp(services: AppServices): AppStore {
  const app = new AppStore(services);
  services.notifier.onInteraction(async (interaction) => {
    await when(() => app.loadStatus === 'loaded');
    if (app.account) {
      handleInteraction(interaction, app.account, app.ui);
      await app.account.storage.flush();
    }
  });
  app.start();
  return app;
}
