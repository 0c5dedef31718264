import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ConnectionBadge } from '../../../components/ConnectionBadge';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { MapImage } from '../../../components/MapImage';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { usePolling } from '../../../hooks/useServerData';
import { useStores } from '../../../hooks/useStores';
import { describeSnoozeEnd } from '../../../services/alerts/snooze';
import { RADIUS, SPACING } from '../../../theme';
import { hasCredentials } from '../../../types/server';
import { describeLastAlarm } from '../../../utils/describeLastAlarm';
import { runDetached } from '../../../utils/logError';
import type { ServerProps } from '../../../navigation/withServer';

const POLLING_TOPICS = ['info'] as const;
const THUMBNAIL_SIZE = 64;
/** Larger than the thumbnail, which crops most of the ocean margin. */
const IMAGE_SIZE = 88;

const LISTENING_BADGE = {
  label: 'Through Rust+',
  tone: 'success',
  icon: 'notifications-outline',
} as const;
const NOT_LISTENING_BADGE = {
  label: 'Not listening',
  tone: 'danger',
  icon: 'notifications-off-outline',
} as const;

export const ServerCard = observer(function ServerCard({
  server,
}: ServerProps) {
  const { connections, serverInfo, maps, notificationListener } = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const { state } = connections.getStatus(server);
  const info = serverInfo.findInfo(server.id);
  const imageUri = maps.getImageUri(server.id);
  const population =
    state === 'live' && info
      ? `${info.playerCount} / ${info.maxPlayerCount} players`
      : '';
  const snoozeEnd = describeSnoozeEnd(server, clock);
  const statusText = snoozeEnd ? `Snoozed until ${snoozeEnd}` : population;

  usePolling(server.id, POLLING_TOPICS);
  useEffect(
    () => runDetached('loadCachedMap', maps.loadCachedMap(server.id)),
    [maps, server.id],
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('Server', { serverId: server.id })}
    >
      <Card style={styles.card}>
        {imageUri ? (
          <View style={styles.thumbnail}>
            <View style={styles.image}>
              <MapImage
                uri={imageUri}
                size={IMAGE_SIZE}
                isGrey={state !== 'live' && state !== 'connecting'}
              />
            </View>
          </View>
        ) : (
          <IconTile icon="map-outline" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.details}>
          <Typography variant="subheading" numberOfLines={1}>
            {server.name}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {describeLastAlarm(server, clock)}
          </Typography>
          <View style={styles.status}>
            {hasCredentials(server) ? (
              <ConnectionBadge state={state} />
            ) : (
              <Badge
                {...(notificationListener.isListening
                  ? LISTENING_BADGE
                  : NOT_LISTENING_BADGE)}
              />
            )}
            <Typography variant="caption" color="textSecondary">
              {server.alarmsEnabled ? statusText : 'Alarms off'}
            </Typography>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
  details: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
});
