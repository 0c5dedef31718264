import {
  MAX_ALARM_MESSAGE_LENGTH,
  MAX_ALARM_TITLE_LENGTH,
  sanitizeGameText,
} from '@breachbell/companion';
import type { Embed, WebhookMessage } from './schemas';

const SEPARATOR = ' · ';

type OptionalText = string | null | undefined;

function sanitizeText(text: OptionalText): string {
  return sanitizeGameText(text ?? '', MAX_ALARM_MESSAGE_LENGTH);
}

function isVisible(text: OptionalText): text is string {
  return sanitizeText(text) !== '';
}

function listEmbedTexts(embed: Embed): OptionalText[] {
  const fieldTexts = (embed.fields ?? []).map(({ name, value }) =>
    [name, value].filter(isVisible).join(': '),
  );
  return [
    embed.description,
    ...fieldTexts,
    embed.author?.name,
    embed.footer?.text,
  ];
}

function joinTexts(texts: string[]): string {
  return [...new Set(texts.filter(isVisible).map(sanitizeText))].join(
    SEPARATOR,
  );
}

// A constant title would make the phone drop different messages as duplicates.
function splitFirstLine([firstText = '', ...otherTexts]: string[]) {
  const [title = '', ...otherLines] = firstText
    .split(/[\r\n]/)
    .filter(isVisible);
  const isTruncated = sanitizeText(title).length > MAX_ALARM_TITLE_LENGTH;
  const remainder = isTruncated ? firstText : otherLines.join(' ');
  return { title, message: joinTexts([remainder, ...otherTexts]) };
}

/** Puts every text of `webhookMessage` into the title or the message. */
export function composeAlarmText(webhookMessage: WebhookMessage) {
  const { title, message, content, text, body, channelId } = webhookMessage;
  const embeds = webhookMessage.embeds ?? [];
  const bodyText = typeof body === 'object' ? JSON.stringify(body) : body;
  const titles = [title, ...embeds.map((embed) => embed.title)].filter(
    isVisible,
  );
  const details = [
    message,
    content,
    text,
    channelId ? null : bodyText,
    ...embeds.flatMap(listEmbedTexts),
  ].filter(isVisible);

  if (titles.length === 0 && !channelId) {
    return splitFirstLine(details);
  }
  return {
    title: titles[0] ?? '',
    message: joinTexts([...titles.slice(1), ...details]),
  };
}
