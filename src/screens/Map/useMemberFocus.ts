import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStores } from '../../hooks/useStores';
import type { MapCamera } from './useMapCamera';
import type { ScreenProps } from '../../navigation/routes';
import type { Server } from '../../types/server';

const FOCUS_UNITS_PER_POINT = 2;

/**
 * Returns the function that centres `camera` on a team member, and calls it for
 * the route's `focusedPlatformId`.
 */
export function useMemberFocus(server: Server, camera: MapCamera) {
  const { teams, maps, ui } = useStores();
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const { focusedPlatformId } = useRoute<ScreenProps<'Map'>['route']>().params;

  const focusMember = useCallback(
    (platformId: string | null) => {
      const member = teams.findMember(server.id, platformId);
      if (!member) {
        ui.showToast("The server hasn't sent that position yet.");
        return;
      }
      const { unitsPerPoint } = camera.getCamera();
      maps.setLayerVisible('player', true);
      camera.animateCamera({
        x: member.x,
        y: member.y,
        unitsPerPoint: Math.min(unitsPerPoint, FOCUS_UNITS_PER_POINT),
      });
    },
    [teams, maps, ui, server.id, camera],
  );

  useEffect(() => {
    if (focusedPlatformId !== undefined) {
      focusMember(focusedPlatformId);
      // Lets the same member be chosen again.
      navigation.setParams({ focusedPlatformId: undefined });
    }
  }, [focusedPlatformId, focusMember, navigation]);

  return focusMember;
}
