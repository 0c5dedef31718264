import { expect, it } from 'vitest';
import { createWebhookEvent } from '../../src/webhook/createWebhookEvent';
import { parseWebhookMessage } from '../../src/webhook/parseWebhookMessage';
import { readBodyFields } from '../../src/webhook/readBodyFields';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const LONG_TEXT = 'Gate down. '.repeat(20).trim();

async function readAlarm(body, contentType) {
  const request = new Request('http://localhost', {
    method: 'POST',
    headers: contentType ? { 'Content-Type': contentType } : {},
    body: Buffer.from(body),
  });
  const webhookMessage = parseWebhookMessage(await readBodyFields(request));
  return createWebhookEvent('account', webhookMessage).payload;
}

function buildMultipart(name, value) {
  return `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n--b--\r\n`;
}

function encodeLatin1(text) {
  return Buffer.from(text, 'latin1');
}

it.each([
  [{ content: 'Raid' }, 'Raid', ''],
  [{ text: 'Raid\rGate down\r\n\nK7' }, 'Raid', 'Gate down K7'],
  [{ text: '\x1b[31mRaid\x1b[0m' }, 'Raid', ''],
  [{ title: null, message: 'Gate down' }, 'Gate down', ''],
  [{ title: 'Raid', body: 'Gate down' }, 'Raid', 'Gate down'],
  [{ title: 'Raid', body: { grid: 'K7' } }, 'Raid', '{"grid":"K7"}'],
  [{ Title: 'Raid', MESSAGE: 12.5 }, 'Raid', '12.5'],
  [{ title: 'Raid', message: 'A', content: 'B', text: 'A' }, 'Raid', 'A · B'],
  [{ title: '<b></b>', content: 'Raid' }, 'Raid', ''],
  [{ content: LONG_TEXT }, `${LONG_TEXT.slice(0, 127)}…`, LONG_TEXT],
  [{ content: null, embeds: [{ description: 'Gate down' }] }, 'Gate down', ''],
  [
    {
      username: 'Raid bot',
      content: '@everyone',
      Embeds: [
        {
          Title: 'Raid',
          description: 'Gate down',
          color: 255,
          fields: [{ name: 'Grid', value: 'K7' }],
          footer: { text: 'EU Main' },
        },
      ],
    },
    'Raid',
    '@everyone · Gate down · Grid: K7 · EU Main',
  ],
])('composes the alarm text from %j', async (fields, title, message) => {
  expect(await readAlarm(JSON.stringify(fields), JSON_TYPE)).toMatchObject({
    title,
    message,
  });
});

it.each([
  ['plain text', 'Raid: 1+1 = 100%', 'text/plain', 'Raid: 1+1 = 100%'],
  ['text without a Content-Type', '[RAT] Raid', null, '[RAT] Raid'],
  ['text from curl -d', 'Raid & run\n', FORM_TYPE, 'Raid & run'],
  ['JSON from curl -d', '{"title":"A+B & C=D"}', FORM_TYPE, 'A+B & C=D'],
  ['JSON labelled as text', '{ "title": "Raid" }', 'text/plain', 'Raid'],
  ['JSON with a byte order mark', '\uFEFF{"title":"Raid"}', JSON_TYPE, 'Raid'],
  ['a JSON string', '"Raid"', JSON_TYPE, 'Raid'],
  ['a form labelled as text', 'Title=Raid+K7', 'text/plain', 'Raid K7'],
  [
    'a form with a bare percent sign',
    'title=50% = half',
    FORM_TYPE,
    '50% = half',
  ],
  ['JSON in a form field', 'payload={"text":"Raid"}', FORM_TYPE, 'Raid'],
  [
    'JSON in a multipart field',
    buildMultipart('payload_json', '{"content":"Raid"}'),
    MULTIPART_TYPE,
    'Raid',
  ],
  [
    'declared Windows-1252',
    encodeLatin1('Caf\xe9 \x80'),
    'text/plain; charset=Windows-1252',
    'Café €',
  ],
  [
    'declared UTF-16',
    Buffer.from('{"title":"Рейд"}', 'utf16le'),
    `${JSON_TYPE}; charset="utf-16"`,
    'Рейд',
  ],
  [
    'escapes in a declared charset',
    'title=Caf%E9',
    `${FORM_TYPE}; charset=iso-8859-1`,
    'Café',
  ],
])('reads %s', async (_format, body, contentType, expectedTitle) => {
  expect((await readAlarm(body, contentType)).title).toBe(expectedTitle);
});

it.each([
  [true, true],
  ['TRUE ', true],
  [1, true],
  ['false', false],
  ['', false],
  [null, false],
])('reads isTest %j as %s', async (isTest, expectedValue) => {
  const alarm = await readAlarm(JSON.stringify({ title: 'Raid', isTest }));

  expect(alarm.isTest).toBe(expectedValue);
});

it.each([
  ['invalid in utf-8', encodeLatin1('{"title":"Caf\xe9"}'), JSON_TYPE],
  ['invalid in utf-8', 'title=Caf%E9', FORM_TYPE],
  [
    'invalid in utf-8',
    encodeLatin1(buildMultipart('title', 'Caf\xe9')),
    MULTIPART_TYPE,
  ],
  ['has the unknown charset utf-9', 'Raid', 'text/plain; charset=utf-9'],
  ['is not a media type', 'Raid', 'text'],
  ['is not valid JSON', '{"title":', FORM_TYPE],
  ['is not valid JSON', 'Raid', JSON_TYPE],
  ['must be a JSON object', '[{"title":"Raid"}]', JSON_TYPE],
  ['is not valid multipart form data', 'Raid', MULTIPART_TYPE],
  ['title: is required', 'event=raid', FORM_TYPE],
])('rejects a request with "%s" (%#)', async (problem, body, contentType) => {
  await expect(readAlarm(body, contentType)).rejects.toMatchObject({
    details: {
      code: 'validationFailed',
      message: expect.stringContaining(problem),
    },
  });
});
