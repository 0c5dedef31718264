import type { AlarmContent } from '../events/storedEvent';

const MAX_LISTED_ALARMS = 3;

// Chat apps have no escape syntax in common, so each character that starts a
// mention, a link or formatting becomes one that looks like it.
const INERT_CHARACTERS: Record<string, string> = {
  '@': '＠',
  '#': '＃',
  '&': '＆',
  '<': '‹',
  '>': '›',
  '[': '(',
  ']': ')',
  '*': '∗',
  _: '＿',
  '~': '∼',
  '`': 'ʼ',
  '|': '∣',
  '\\': '＼',
  ':': '∶',
};
/** A colon before a space is neither part of a link nor of an emoji name. */
const MARKUP_CHARACTER = /[@#&<>[\]*_~`|\\]|:(?=\S)/g;

export interface PostBody {
  title: string;
  /** Never empty, because Gotify requires it. */
  message: string;
  serverName: string;
  /** ISO 8601. */
  occurredAt: string;
  text: string;
  content: string;
  isTest?: true;
}

function neutralizeMarkup(text: string): string {
  return text.replace(
    MARKUP_CHARACTER,
    (match) => INERT_CHARACTERS[match] ?? '',
  );
}

function createBody(
  fields: Pick<PostBody, 'title' | 'message' | 'serverName'>,
  occurredAt: number,
): PostBody {
  const summary = `${fields.title} · ${fields.message}`;
  return {
    ...fields,
    occurredAt: new Date(occurredAt).toISOString(),
    text: summary,
    content: summary,
  };
}

function describeAlarm({ deviceName, title, message }: AlarmContent): string {
  const texts = new Set([deviceName, title, message].filter(Boolean));
  return [...texts].join(': ') || 'Alarm';
}

/** The alarms belong to one raid, and `firstAlarm` is the oldest. */
export function createRaidBody(
  firstAlarm: AlarmContent,
  laterAlarms: AlarmContent[],
): PostBody {
  const alarms = [firstAlarm, ...laterAlarms];
  const descriptions = alarms.slice(0, MAX_LISTED_ALARMS).map(describeAlarm);
  if (alarms.length > MAX_LISTED_ALARMS) {
    descriptions.push(`and ${alarms.length - MAX_LISTED_ALARMS} more`);
  }
  const serverName = neutralizeMarkup(firstAlarm.gameServer.name);
  return createBody(
    {
      title: serverName ? `Raid on ${serverName}` : 'Raid',
      message: neutralizeMarkup(descriptions.join(' · ')),
      serverName,
    },
    firstAlarm.occurredAt,
  );
}

/** `isTest` keeps another player's alert link from treating it as a raid. */
export function createTestBody(currentTime: number): PostBody {
  const fields = {
    title: 'Breachbell test',
    message: 'This is not a raid. Real ones will arrive here.',
    serverName: '',
  };
  return { ...createBody(fields, currentTime), isTest: true };
}
