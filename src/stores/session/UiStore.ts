import { makeAutoObservable, observableRef } from 'mobx';
import type { Invitation } from '../../services/api/inviteLinks';
import type { NotificationTarget } from '../../types/notification';

/** Requests to the user interface, which may not be mounted yet. */
export class UiStore {
  toast: { message: string } | null = null;
  navigationTarget: NotificationTarget | null = null;
  /** From a link that the player opened or pasted, until its screen opens. */
  invitation: Invitation | null = null;
  /** iOS presents one modal at a time, so app-wide sheets wait for 0. */
  openSheetCount = 0;

  constructor() {
    makeAutoObservable(this, {
      toast: observableRef,
      navigationTarget: observableRef,
      invitation: observableRef,
    });
  }

  showToast(message: string): void {
    this.toast = { message };
  }

  hideToast(): void {
    this.toast = null;
  }

  setNavigationTarget(target: NotificationTarget | null): void {
    this.navigationTarget = target;
  }

  setInvitation(invitation: Invitation | null): void {
    this.invitation = invitation;
  }

  /** Returns the function to call when the sheet closes. */
  registerOpenSheet(): () => void {
    this.openSheetCount += 1;
    return () => this.unregisterOpenSheet();
  }

  private unregisterOpenSheet(): void {
    this.openSheetCount -= 1;
  }
}
