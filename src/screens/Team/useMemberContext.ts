import { useClock } from '../../hooks/useClock';
import { useStores } from '../../hooks/useStores';
import type { MemberContext } from './describeMember';
import type { Server } from '../../types/server';

/** The calling component must be an `observer`. */
export function useMemberContext(server: Server): MemberContext {
  const isLive = useStores().connections.isLive(server);
  return { server, isLive, clock: useClock() };
}
