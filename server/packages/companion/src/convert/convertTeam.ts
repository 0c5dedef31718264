import {
  AppMapNoteType,
  type AppMapNote,
  type AppTeamInfo,
  type AppTeamMember,
} from '../generated/companion';
import { MAX_LABEL_LENGTH, sanitizeGameText } from '../text';
import {
  convertOptionalId,
  convertOptionalTime,
  hasFinitePosition,
} from './scalars';
import type { MapNote, Team, TeamMember } from '../gameData';

const MAX_MEMBER_COUNT = 256;
const MAX_NOTE_COUNT = 128;

function convertMember(member: AppTeamMember): TeamMember {
  const { x, y } = hasFinitePosition(member) ? member : { x: 0, y: 0 };
  return {
    platformId: member.steamId,
    name: sanitizeGameText(member.name ?? '', MAX_LABEL_LENGTH),
    x,
    y,
    isOnline: member.isOnline,
    isAlive: member.isAlive,
    spawnedAt: convertOptionalTime(member.spawnTime),
    diedAt: convertOptionalTime(member.deathTime),
  };
}

function convertNotes(notes: AppMapNote[], isLeaderNote: boolean): MapNote[] {
  return notes
    .filter(hasFinitePosition)
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => ({
      kind: note.type === AppMapNoteType.DEATH ? 'death' : 'note',
      x: note.x,
      y: note.y,
      icon: note.icon,
      colour: note.colourIndex,
      label: sanitizeGameText(note.label ?? '', MAX_LABEL_LENGTH),
      isLeaderNote,
    }));
}

export function convertTeam(team: AppTeamInfo): Team {
  return {
    leaderPlatformId: convertOptionalId(team.leaderSteamId),
    members: team.members
      .filter(({ steamId }) => convertOptionalId(steamId) !== null)
      .slice(0, MAX_MEMBER_COUNT)
      .map(convertMember),
    notes: [
      ...convertNotes(team.mapNotes, false),
      ...convertNotes(team.leaderMapNotes, true),
    ],
  };
}
