import { observer } from 'mobx-react-lite';
import { useClock } from '../hooks/useClock';
import { useStores } from '../hooks/useStores';
import { STATE_LABELS } from '../services/connections/describeStatus';
import { joinParts } from '../utils/formatText';
import { formatDayAndTime } from '../utils/formatTime';
import { Banner } from './Banner';
import type { Server } from '../types/server';

interface CachedDataBannerProps {
  server: Server;
  /** When the screen's data was last current, if it has any. */
  updatedAt: number | undefined;
}

/** Labels a screen's data with its age while the server is not live. */
export const CachedDataBanner = observer(function CachedDataBanner({
  server,
  updatedAt,
}: CachedDataBannerProps) {
  const { state } = useStores().connections.getStatus(server);
  const clock = useClock();
  const age =
    updatedAt !== undefined && `Saved ${formatDayAndTime(updatedAt, clock)}`;
  return (
    state !== 'live' && (
      <Banner
        tone={state === 'connecting' ? 'neutral' : 'warning'}
        icon="time-outline"
        title={joinParts(STATE_LABELS[state], age)}
      />
    )
  );
});
