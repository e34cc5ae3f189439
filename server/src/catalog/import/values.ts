/** Each parser takes a JSON value or a CSV cell that is not blank. */

export class InvalidValueError extends Error {}

const MAX_URL_LENGTH = 2000;
const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

export function isBlank(value: unknown): boolean {
  return (
    value === null || value === undefined || (typeof value === 'string' && value.trim() === '')
  );
}

/** The placeholders that exports write for a missing value. None of them applies to a name. */
export function isMissing(value: unknown): boolean {
  return (
    isBlank(value) ||
    (typeof value === 'string' && /^\s*(#?n\/a|null|nan|none|\\N|-)\s*$/i.test(value))
  );
}

/** Removes NUL and lone surrogates, which PostgreSQL rejects, and other invisible characters. */
export function parseText(value: unknown, maxLength: number): string {
  if (typeof value !== 'string' && typeof value !== 'number') {
    throw new InvalidValueError('expected text');
  }
  const text = String(value)
    .replace(/[\p{Cs}\u200b\ufeff]|(?!\s)\p{Cc}/gu, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .normalize('NFC');
  if (text.length > maxLength) {
    throw new InvalidValueError(`expected at most ${maxLength} characters`);
  }
  return text;
}

function parseNumberText(text: string, isInteger: boolean): number {
  if (/^\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text) && !(isInteger && /^\d{1,3}\.\d{3}$/.test(text))) {
    return Number(text);
  }
  const grouped = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (grouped && !isInteger && /^\d+,\d{3}$/.test(text)) {
    throw new InvalidValueError(
      'the comma may separate decimals or thousands; use a decimal point',
    );
  }
  if (grouped) {
    return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  }
  return /^\d+,\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseDecimal(value: unknown, max: number): number {
  const number = typeof value === 'number' ? value : parseNumberText(parseText(value, 40), false);
  if (!(number >= 0 && number <= max)) {
    throw new InvalidValueError(`expected a number from 0 to ${max}`);
  }
  return number;
}

export function parseInteger(value: unknown, min: number, max: number): number {
  const number = typeof value === 'number' ? value : parseNumberText(parseText(value, 40), true);
  if (!Number.isInteger(number) || number < min || number > max) {
    throw new InvalidValueError(`expected an integer from ${min} to ${max}`);
  }
  return number;
}

/** Accepts 90, "90 min" and "1h 30m". Feeds write 0 for an unknown runtime. */
export function parseMinutes(value: unknown): number | null {
  const match = /^(?:(\d+) ?h(?:ours?|rs?)?)? ?(?:(\d+) ?m(?:in(?:ute)?s?)?\.?)?$/i.exec(
    parseText(value, 40),
  );
  const minutes = match ? Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0) : value;
  return parseInteger(minutes, 0, 10_000) || null;
}

/** Accepts "2021-11-26", "November 26, 2021" and "26 Nov 2021", but not the ambiguous "01/02/2021". */
export function parseDate(value: unknown): string {
  const text = parseText(value, 40);
  const parts = (
    /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:[T ].*)?$/.exec(text) ??
    /^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d\d?),? (?<year>\d{4})$/i.exec(text) ??
    /^(?<day>\d\d?)[ -](?<month>[a-z]{3})[a-z]*[ -](?<year>\d{4})$/i.exec(text)
  )?.groups;
  if (parts) {
    const month = Number(parts.month) || MONTH_NAMES.indexOf(parts.month.toLowerCase()) + 1;
    const date = new Date(Date.UTC(Number(parts.year), month - 1, Number(parts.day)));
    if (date.getUTCFullYear() === Number(parts.year) && date.getUTCMonth() === month - 1) {
      return date.toISOString().slice(0, 10);
    }
  }
  throw new InvalidValueError('expected a date as YYYY-MM-DD');
}

/** Release builds of the app refuse cleartext, so only https is of use. */
export function parseHttpsUrl(value: unknown): string {
  const text = parseText(value, MAX_URL_LENGTH);
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.username !== '' || url.password !== '') {
    throw new InvalidValueError('expected an https URL without credentials');
  }
  return url.href;
}

function splitList(text: string): string[] {
  const literal = /^\[(.*)\]$/.exec(text)?.[1].trim();
  if (literal && /^['"]/.test(literal)) {
    return [...literal.matchAll(/'((?:[^'\\]|\\.)*)'|"((?:[^"\\]|\\.)*)"/g)].map(match =>
      (match[1] ?? match[2]).replace(/\\(['"\\])/g, '$1'),
    );
  }
  return (literal ?? text).split(/[,;|](?! ?[JS]r\b)/);
}

/** Accepts an array, a JSON or Python list literal, or text separated by commas, semicolons or bars. */
export function parseList(value: unknown): string[] {
  const items: unknown[] = Array.isArray(value) ? value : splitList(parseText(value, 50_000));
  const texts = items.filter(item => !isBlank(item)).map(item => parseText(item, 200));
  return [...new Set(texts)].filter(text => text !== '');
}
