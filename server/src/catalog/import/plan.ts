import {isDeepStrictEqual} from 'node:util';

import type {CatalogTitle} from '../catalogTitle.js';
import type {Service} from '../vocabulary.js';
import {getIdentityKey} from './identity.js';
import {matchRows} from './matchRows.js';
import {EMPTY_FIELDS, OPTIONAL_FIELD_NAMES} from './optionalFields.js';
import type {RejectedRow, SourceRows} from './readRows.js';
import type {TitleRow} from './titleRow.js';

export interface StoredTitle {
  title: CatalogTitle;
  /** The service whose file supplied the title's facts, or null for the full feed. */
  sourceService: Service | null;
}

export interface PlanOptions {
  service?: Service;
  /** The file lists only some titles, so the absence of a title means nothing. */
  isPartial?: boolean;
}

export interface ImportPlan {
  added: StoredTitle[];
  updated: StoredTitle[];
  unchangedCount: number;
  /** Available titles that the file omits, without the services that they lose. */
  withdrawn: StoredTitle[];
  /** Titles in the file's scope (its service, or any service) before and after the import. */
  availableCountBefore: number;
  availableCountAfter: number;
  statesAvailability: boolean;
}

function isEmpty(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Returns `preferred`, with each field that it lacks or leaves empty taken from `fallback`. */
function fillEmptyFields<Row extends TitleRow>(preferred: Row, fallback: TitleRow): Row {
  const fields = OPTIONAL_FIELD_NAMES.filter(
    field => fallback[field] !== undefined && isEmpty(preferred[field] ?? null),
  );
  return {...preferred, ...Object.fromEntries(fields.map(field => [field, fallback[field]]))};
}

/** A feed may repeat a title, once for each of its services. */
function combineRows(first: TitleRow, second: TitleRow): TitleRow {
  const combined = fillEmptyFields(first, second);
  if (first.services && second.services) {
    combined.services = [...new Set([...first.services, ...second.services])];
  }
  if (first.watchLinks && second.watchLinks) {
    combined.watchLinks = [...first.watchLinks, ...second.watchLinks];
  }
  return combined;
}

/** Keeps the first of `links` for each service. */
function setAvailability(
  title: CatalogTitle,
  services: Service[],
  links: CatalogTitle['watchLinks'],
): CatalogTitle {
  const watchLinks = services.flatMap(
    service => links.find(link => link.service === service) ?? [],
  );
  return {...title, services, watchLinks};
}

function createTitle(id: string, row: TitleRow): CatalogTitle {
  return {id, kind: row.kind, name: row.name, year: row.year, ...EMPTY_FIELDS};
}

function applyFeedRow(base: CatalogTitle, row: TitleRow): StoredTitle {
  // A link holds the kind as well as the id, so neither changes.
  const title = {...base, ...row, id: base.id, kind: base.kind};
  return {title: setAvailability(title, title.services, title.watchLinks), sourceService: null};
}

function applyServiceRow(stored: StoredTitle, row: TitleRow, service: Service): StoredTitle {
  const {title: base, sourceService} = stored;
  const facts =
    sourceService === service || row.id === base.id
      ? {...base, ...fillEmptyFields(row, base), id: base.id, kind: base.kind}
      : fillEmptyFields(base, row);
  const keywords = [...new Set([...base.keywords, ...(row.keywords ?? [])])];
  const services = [...new Set([...base.services, service])];
  const links = [
    ...(row.watchLinks ?? []).filter(link => link.service === service),
    ...base.watchLinks,
  ];
  return {title: setAvailability({...facts, keywords}, services, links), sourceService};
}

/** A title whose row was rejected has not left its services. */
function createRejectionTest(rejectedRows: RejectedRow[]): (title: CatalogTitle) => boolean {
  const ids = new Set(rejectedRows.map(row => row.id));
  const nameKeys = new Set(
    rejectedRows.flatMap(({name}) => (typeof name === 'string' ? getIdentityKey(name) : [])),
  );
  return title => ids.has(title.id) || nameKeys.has(getIdentityKey(title.name));
}

/** Computes every change that an import makes, without I/O. docs/operations.md states the rules. */
export function planImport(
  storedTitles: StoredTitle[],
  {rows, rejectedRows}: Pick<SourceRows, 'rows' | 'rejectedRows'>,
  {service, isPartial}: PlanOptions = {},
): ImportPlan {
  const isAvailable = ({title}: StoredTitle): boolean =>
    service ? title.services.includes(service) : title.services.length > 0;
  const storedById = new Map(storedTitles.map(stored => [stored.title.id, stored]));
  const rowsById = matchRows(
    storedTitles.map(stored => stored.title),
    rows,
    service !== undefined,
  );
  const finalById = new Map(storedById);
  const added: StoredTitle[] = [];
  const updated: StoredTitle[] = [];

  for (const [id, matchedRows] of rowsById) {
    const row = matchedRows.reduce(combineRows);
    const stored = storedById.get(id);
    const base = stored ?? {title: createTitle(id, row), sourceService: service ?? null};
    const next = service ? applyServiceRow(base, row, service) : applyFeedRow(base.title, row);
    finalById.set(id, next);
    if (!stored) {
      added.push(next);
    } else if (!isDeepStrictEqual(next, stored)) {
      updated.push(next);
    }
  }

  const statesAvailability = service !== undefined || rows.some(row => row.services);
  const isRejected = createRejectionTest(rejectedRows);
  const withdrawn = (statesAvailability && !isPartial ? storedTitles : [])
    .filter(
      stored => isAvailable(stored) && !rowsById.has(stored.title.id) && !isRejected(stored.title),
    )
    .map(({title, sourceService}) => {
      const services = service ? title.services.filter(other => other !== service) : [];
      return {title: setAvailability(title, services, title.watchLinks), sourceService};
    });

  return {
    added,
    updated,
    unchangedCount: rowsById.size - added.length - updated.length,
    withdrawn,
    statesAvailability,
    availableCountBefore: storedTitles.filter(isAvailable).length,
    availableCountAfter: [...finalById.values()].filter(isAvailable).length - withdrawn.length,
  };
}
