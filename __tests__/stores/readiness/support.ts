import { getReadiness } from '../../../src/stores/readiness/getReadiness';

export function readReadiness(
  { stores, scheduler },
  currentTime = scheduler.getTime(),
) {
  return getReadiness(stores, { currentTime, uses24HourClock: true });
}

export function buildSquadStatus(...alarmSources) {
  return { squadStatus: { members: [], alarmSources } };
}
