import { useEffect } from 'react';
import { parseAppLink } from '../services/api/inviteLinks';
import type { AppStore } from '../stores/AppStore';

/**
 * Passes the links that open the app to `UiStore`. It belongs to the root
 * component: on Android the process outlives its activities, and each new
 * activity has its own initial link.
 */
export function useInvitationLinks({ services, ui }: AppStore): void {
  useEffect(
    () =>
      services.system.subscribeToLinks((url) => {
        const invitation = parseAppLink(url, services.config);
        if (invitation) {
          ui.setInvitation(invitation);
        } else {
          ui.showToast("That invite link doesn't work. Ask for a new one.");
        }
      }),
    [services, ui],
  );
}
