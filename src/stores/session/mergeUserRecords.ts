import { findServerByIdentity } from '@breachbell/domain';
import {
  mergeNamespaces,
  replaceUuid,
} from '../../services/storage/mergeNamespaces';
import { RecordStorage } from '../../services/storage/RecordStorage';
import { hasCredentials } from '../../types/server';
import { removeById } from '../../utils/collections';
import { openMarkerRecords } from '../map/MarkerStore';
import { openServerLists } from '../servers/ServerStore';
import { openSquadRecord } from '../squad/SquadStore';
import { getUserNamespace } from './userNamespace';
import type { AppServices } from '../../services/platform/AppServices';
import type { KnownServer } from '../../types/server';
import type { User } from '../../types/user';

type Services = Pick<AppServices, 'keyValueStorage' | 'scheduler'>;
type UserRecords = Awaited<ReturnType<typeof openUserRecords>>;

async function openUserRecords(services: Services, user: User) {
  const storage = new RecordStorage(services, getUserNamespace(user));
  const { listedRecord, unpairedRecord } = openServerLists(storage);
  const squadRecord = openSquadRecord(storage);
  await storage.waitForReads();
  return {
    storage,
    listedRecord,
    unpairedRecord,
    knownServers: [...listedRecord.value, ...unpairedRecord.value],
    squadId: squadRecord.value?.id,
  };
}

/** A paired server outranks a listed one, which outranks an unpaired one. */
function getServerRank({ listedRecord }: UserRecords, { id }: KnownServer) {
  const server = listedRecord.value.find((item) => item.id === id);
  if (!server) {
    return 0;
  }
  return hasCredentials(server) ? 2 : 1;
}

function removeServerEntry(records: UserRecords, { id }: KnownServer): void {
  records.listedRecord.update((servers) => removeById(servers, id));
  records.unpairedRecord.update((servers) => removeById(servers, id));
}

/**
 * Keeps one entry of each game server that both users know. Returns the source's
 * ID of those servers, by the target's ID.
 */
function removeDuplicateServers(source: UserRecords, target: UserRecords) {
  const sourceIds = new Map<string, string>();
  const unmatchedServers = new Set(source.knownServers);
  for (const targetServer of target.knownServers) {
    const sourceServer = findServerByIdentity(
      [...unmatchedServers],
      targetServer,
    );
    if (!sourceServer) {
      continue;
    }
    unmatchedServers.delete(sourceServer);
    sourceIds.set(targetServer.id, sourceServer.id);
    if (
      getServerRank(source, sourceServer) > getServerRank(target, targetServer)
    ) {
      removeServerEntry(target, targetServer);
    } else {
      removeServerEntry(source, sourceServer);
    }
  }
  return sourceIds;
}

async function unshareMarkers({ storage, listedRecord }: UserRecords) {
  const getRecord = openMarkerRecords(storage);
  for (const { id } of listedRecord.value) {
    await getRecord(id).load();
    getRecord(id).update((markers) =>
      markers.map((marker) => ({ ...marker, isShared: false })),
    );
  }
}

/** Moves the records of `sourceUser` to `targetUser`. Neither may be open. */
export async function mergeUserRecords(
  services: Services,
  sourceUser: User,
  targetUser: User,
): Promise<void> {
  const { keyValueStorage } = services;
  const targetNamespace = getUserNamespace(targetUser);
  const source = await openUserRecords(services, sourceUser);
  const target = await openUserRecords(services, targetUser);
  // The target keeps its squad, which must not see what another one was shown.
  if (target.squadId !== undefined && target.squadId !== source.squadId) {
    await unshareMarkers(source);
  }
  const sourceIds = removeDuplicateServers(source, target);
  await Promise.all([source.storage.close(), target.storage.close()]);
  // The target's backend account lacks the source's IDs, so `reconcileServers`
  // uploads those servers again, with their devices and markers.
  for (const [targetId, sourceId] of sourceIds) {
    await replaceUuid(keyValueStorage, targetNamespace, targetId, sourceId);
  }
  await mergeNamespaces(
    keyValueStorage,
    getUserNamespace(sourceUser),
    targetNamespace,
  );
}
