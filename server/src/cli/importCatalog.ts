import {resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {
  importCatalog,
  type ImportOptions,
  type ImportSummary,
} from '../catalog/import/importCatalog.js';
import {formatProblems} from '../catalog/import/readRows.js';
import {openFeedSource, openFileSource, type CatalogSource} from '../catalog/import/source.js';
import {findService} from '../catalog/import/spellings.js';
import {SERVICES} from '../catalog/vocabulary.js';
import {parseImportConfig} from '../config.js';
import {OperatorError} from '../operatorError.js';
import {runCommand} from './runCommand.js';

const MAX_LISTED_REJECTIONS = 200;
const MAX_LISTED_WARNINGS = 20;

const USAGE = `Usage: npm --prefix server run catalog:import -- [FILE] [--service ID] [--partial] [--force]
  FILE          JSON Lines or CSV, optionally .gz. Without it, CATALOG_FEED_URL is read.
  --service ID  the file lists one service: ${SERVICES.join(', ')}
  --partial     titles that the file omits keep their services
  --force       import a file that looks truncated or is mostly invalid`;

function parseCommandLine(): ImportOptions & {path?: string} {
  try {
    const {values, positionals} = parseArgs({
      allowPositionals: true,
      options: {service: {type: 'string'}, partial: {type: 'boolean'}, force: {type: 'boolean'}},
    });
    const service = findService(values.service ?? '');
    if (values.service !== undefined && !service) {
      throw new Error(`Unknown service "${values.service}".`);
    }
    if (positionals.length > 1) {
      throw new Error(`Expected one FILE, received ${positionals.length}.`);
    }
    return {path: positionals[0], service, isPartial: values.partial, isForced: values.force};
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function openSource(
  path?: string,
  feedUrl?: string,
  feedKey?: string,
): Promise<CatalogSource> {
  if (path !== undefined) {
    // npm runs scripts in server/, and keeps the caller's directory in INIT_CWD.
    return openFileSource(resolve(process.env.INIT_CWD ?? '', path));
  }
  if (feedUrl === undefined) {
    throw new OperatorError(`Pass FILE or set CATALOG_FEED_URL.\n${USAGE}`);
  }
  return openFeedSource(feedUrl, feedKey);
}

function formatSummary(summary: ImportSummary): string {
  const {rejectedRows, warnings} = summary;
  const lines = [
    `Added: ${summary.addedCount}`,
    `Updated: ${summary.updatedCount}`,
    `Unchanged: ${summary.unchangedCount}`,
    `No longer available: ${summary.withdrawnCount}`,
    `Rejected: ${rejectedRows.length}`,
    ...formatProblems(rejectedRows, MAX_LISTED_REJECTIONS),
    `Ignored values: ${warnings.length}`,
    ...formatProblems(warnings, MAX_LISTED_WARNINGS),
  ];
  if (!summary.statesAvailability) {
    lines.push(
      'The file names no services, so availability is unchanged. To set it, pass --service ID.',
    );
  }
  return lines.join('\n');
}

await runCommand(async () => {
  const {path, ...options} = parseCommandLine();
  const config = parseImportConfig(process.env);
  const source = await openSource(path, config.CATALOG_FEED_URL, config.CATALOG_FEED_KEY);
  console.log(`Reading ${source.name}`);
  const summary = await importCatalog(config.DATABASE_URL, source, {
    ...options,
    onProgress: rowCount => console.log(`  ${rowCount} rows read`),
  }).catch((error: unknown) => {
    throw error instanceof OperatorError
      ? new OperatorError(`${error.message}\nThe catalog is unchanged.`)
      : error;
  });
  console.log(formatSummary(summary));
});
