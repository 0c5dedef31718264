import { MIMEType } from 'node:util';
import { createFieldError } from '../errors';
import { isKnownField, type Field } from './parseWebhookMessage';

const FORM_TYPE = 'application/x-www-form-urlencoded';
const MAX_JSON_DEPTH = 32;
/** Chat webhooks put a JSON message into one form field. */
const JSON_FIELD_NAMES = ['payload', 'payload_json'];

function parseContentType(header: string | null): MIMEType {
  try {
    return new MIMEType(header || 'text/plain');
  } catch {
    throw createFieldError('Content-Type', 'is not a media type');
  }
}

function createEncodingError(charset: string) {
  return createFieldError(
    'body',
    `has bytes that are invalid in ${charset}; send UTF-8, or declare the charset in Content-Type`,
  );
}

function decodeText(bytes: ArrayBuffer | Buffer, charset: string): string {
  try {
    const decoder = new TextDecoder(charset, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch (error) {
    throw error instanceof RangeError
      ? createFieldError('Content-Type', `has the unknown charset ${charset}`)
      : createEncodingError(charset);
  }
}

function isDeeperThan(value: unknown, maxDepth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (maxDepth === 0 ||
      Object.values(value).some((child) => isDeeperThan(child, maxDepth - 1)))
  );
}

function parseJsonFields(json: string): Field[] {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw createFieldError('body', 'is not valid JSON');
  }
  if (isDeeperThan(value, MAX_JSON_DEPTH)) {
    throw createFieldError(
      'body',
      `is nested more than ${MAX_JSON_DEPTH} levels deep`,
    );
  }
  if (typeof value === 'string') {
    return [['text', value]];
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw createFieldError('body', 'must be a JSON object');
  }
  return Object.entries(value);
}

function expandJsonField([name, value]: [string, string]): Field[] {
  return JSON_FIELD_NAMES.includes(name)
    ? parseJsonFields(value)
    : [[name, value]];
}

// URLSearchParams reads every escape as UTF-8 and replaces invalid bytes.
function decodeFormText(text: string, charset: string): string {
  return text
    .replaceAll('+', ' ')
    .replace(/(%[\da-f]{2})+/gi, (escapes) =>
      decodeText(Buffer.from(escapes.replaceAll('%', ''), 'hex'), charset),
    );
}

export function parseFormFields(form: string, charset = 'utf-8'): Field[] {
  return form.split('&').flatMap((pair) => {
    const [name = '', ...valueParts] = pair.split('=');
    return expandJsonField([
      decodeFormText(name, charset),
      decodeFormText(valueParts.join('='), charset),
    ]);
  });
}

async function readMultipartFields(request: Request): Promise<Field[]> {
  const formData = await request.formData().catch(() => {
    throw createFieldError('body', 'is not valid multipart form data');
  });
  return [...formData].flatMap(([name, value]) => {
    if (typeof value !== 'string') {
      return [];
    }
    // The parser substitutes this character for invalid bytes.
    if (value.includes('\uFFFD')) {
      throw createEncodingError('utf-8');
    }
    return expandJsonField([name, value]);
  });
}

function isForm(text: string, mediaType: string): boolean {
  const [, firstName] = /^([\w.%[\]-]+)=/.exec(text) ?? [];
  return (
    firstName !== undefined &&
    (mediaType === FORM_TYPE || isKnownField(firstName))
  );
}

/**
 * Reads JSON, a form or plain text. The content selects the format, because
 * `curl -d` labels every body as a form, and `fetch` every string as text.
 */
export async function readBodyFields(request: Request): Promise<Field[]> {
  const { essence, params } = parseContentType(
    request.headers.get('Content-Type'),
  );
  if (essence === 'multipart/form-data') {
    return readMultipartFields(request);
  }
  const charset = params.get('charset') ?? 'utf-8';
  const text = decodeText(await request.arrayBuffer(), charset).trim();
  if (text === '') {
    return [];
  }
  if (essence.endsWith('json') || /^(\[\s*)?\{\s*["}]/.test(text)) {
    return parseJsonFields(text);
  }
  return isForm(text, essence)
    ? parseFormFields(text, charset)
    : [['text', text]];
}
