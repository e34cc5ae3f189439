import {createReadStream} from 'node:fs';
import {basename} from 'node:path';
import {pipeline, Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';

import {OperatorError} from '../../operatorError.js';

const FEED_TIMEOUT_MS = 15 * 60_000;
const MAX_LINE_LENGTH = 1_000_000;

export interface CatalogSource {
  /** A file name or a URL without its query, which may hold a secret. */
  name: string;
  isGzipped: boolean;
  bytes: Readable;
}

export interface SourceLine {
  lineNumber: number;
  text: string;
  /** False for a final line that has no line break. */
  isTerminated: boolean;
}

export function openFileSource(path: string): CatalogSource {
  return {name: basename(path), isGzipped: /\.gz$/i.test(path), bytes: createReadStream(path)};
}

export async function openFeedSource(feedUrl: string, feedKey?: string): Promise<CatalogSource> {
  const {origin, pathname} = new URL(feedUrl);
  const name = origin + pathname;
  const response = await fetch(feedUrl, {
    headers: feedKey ? {Authorization: `Bearer ${feedKey}`} : {},
    signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
  }).catch(() => {
    throw new OperatorError(`Cannot connect to ${name}. Check CATALOG_FEED_URL.`);
  });
  if (!response.ok || !response.body) {
    const variable = [401, 403].includes(response.status) ? 'CATALOG_FEED_KEY' : 'CATALOG_FEED_URL';
    await response.body?.cancel();
    throw new OperatorError(`${name} responded with HTTP ${response.status}. Check ${variable}.`);
  }
  // fetch has already decompressed a body that has a Content-Encoding.
  const isGzipped =
    !response.headers.get('Content-Encoding')?.includes('gzip') &&
    /\.gz |gzip/i.test(`${pathname} ${response.headers.get('Content-Type')}`);
  return {name, isGzipped, bytes: Readable.fromWeb(response.body)};
}

function describeReadError(source: CatalogSource, error: NodeJS.ErrnoException): string {
  switch (error.code) {
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return `${source.name} is not UTF-8 text. Save it as "CSV UTF-8" or JSON Lines; a gzipped file's name must end in .gz.`;
    case 'Z_BUF_ERROR':
      return `${source.name} is truncated: the gzip stream ends early.`;
    case 'Z_DATA_ERROR':
      return `${source.name} is not valid gzip data (${error.message}).`;
    default:
      return `Cannot read ${source.name} to its end: ${error.message}`;
  }
}

async function* readText(source: CatalogSource): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  // pipeline passes an error of either stream to the iterator, so its callback has nothing to do.
  const bytes = source.isGzipped ? pipeline(source.bytes, createGunzip(), () => {}) : source.bytes;
  try {
    for await (const chunk of bytes) {
      yield decoder.decode(chunk, {stream: true});
    }
    yield decoder.decode();
  } catch (error) {
    throw new OperatorError(describeReadError(source, error as NodeJS.ErrnoException));
  }
}

/** Unlike node:readline, this bounds the line length and reports an unterminated final line. */
export async function* readLines(source: CatalogSource): AsyncGenerator<SourceLine> {
  let lineNumber = 1;
  let remainder = '';
  for await (const chunk of readText(source)) {
    // A final CR stays in the remainder, because the next chunk may start with its LF.
    const lines = (remainder + chunk).split(/\r\n|\n|\r(?!$)/);
    remainder = lines.pop() ?? '';
    for (const text of lines) {
      yield {lineNumber: lineNumber++, text, isTerminated: true};
    }
    if (remainder.length > MAX_LINE_LENGTH) {
      throw new OperatorError(
        `Line ${lineNumber} exceeds ${MAX_LINE_LENGTH} characters. Expected one title per line.`,
      );
    }
  }
  if (remainder !== '') {
    yield {lineNumber, text: remainder.replace(/\r$/, ''), isTerminated: remainder.endsWith('\r')};
  }
}
