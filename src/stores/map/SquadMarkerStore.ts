import {
  getGameServerKey,
  MARKER_GROUP_PREFIX_LENGTH,
} from '@breachbell/domain';
import { reaction } from 'mobx';
import { z } from 'zod';
import { squadMarkerSchema } from '../../types/squad';
import { reuseEqualItems } from '../../utils/collections';
import { SquadTask } from '../squad/SquadTask';
import type { ResponseBody } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Server } from '../../types/server';
import type { SquadMarker } from '../../types/squad';
import type { SquadStore } from '../squad/SquadStore';
import type { Scheduler } from '@breachbell/companion';

const syncStateSchema = z.object({
  versions: z.array(z.string()),
  /** Reveals that `versions` describe markers that storage has lost. */
  markerCount: z.number(),
});

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  api: BackendApi;
  backend: BackendSocket;
  squad: SquadStore;
}

function getGroupPrefix(idOrVersion: string): string {
  return idOrVersion.slice(0, MARKER_GROUP_PREFIX_LENGTH);
}

/** Keeps the unchanged groups of `markers`, and replaces the others. */
function mergeGroups(
  markers: readonly SquadMarker[],
  knownVersions: readonly string[],
  response: ResponseBody<'listSquadMarkers'>,
): SquadMarker[] {
  const unchangedPrefixes = new Set(
    response.versions
      .filter((version) => knownVersions.includes(version))
      .map(getGroupPrefix),
  );
  // A stable order keeps the unchanged markers in their storage pages.
  return [
    ...markers.filter(({ id }) => unchangedPrefixes.has(getGroupPrefix(id))),
    ...reuseEqualItems(response.markers, markers),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** A cache of the markers that the other squad members share. */
export class SquadMarkerStore {
  private readonly markerRecord;
  private readonly syncRecord;
  private readonly fetchTask;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.markerRecord = storage.createRecord(
      'squadMarkers',
      z.array(squadMarkerSchema),
      [],
    );
    this.syncRecord = storage.createRecord('squadMarkerSync', syncStateSchema, {
      versions: [],
      markerCount: 0,
    });
    this.fetchTask = new SquadTask(dependencies, () => this.fetchChanges());
  }

  /** Returns the function that stops following the membership. */
  start(): () => void {
    this.fetchTask.start('members', 'markers');
    return reaction(
      () => this.dependencies.squad.squad?.id,
      () => this.fetchTask.run(),
    );
  }

  loadMarkers(): Promise<void> {
    return this.markerRecord.load();
  }

  getMarkers(server: Server): SquadMarker[] {
    const gameServerKey = getGameServerKey(server);
    return this.markerRecord.value.filter(
      (marker) => marker.gameServerKey === gameServerKey,
    );
  }

  private async fetchChanges(): Promise<void> {
    const { api, squad } = this.dependencies;
    await Promise.all([this.markerRecord.load(), this.syncRecord.load()]);
    const cachedMarkers = this.markerRecord.value;
    const { versions, markerCount } = this.syncRecord.value;
    const knownVersions = cachedMarkers.length === markerCount ? versions : [];
    const response = squad.squad
      ? await api.listSquadMarkers(knownVersions)
      : { markers: [], versions: [] };
    const markers = mergeGroups(cachedMarkers, knownVersions, response);
    if (response.markers.length > 0 || markers.length < cachedMarkers.length) {
      this.markerRecord.set(markers);
      this.syncRecord.set({
        versions: response.versions,
        markerCount: markers.length,
      });
    }
  }
}
