import {CONTENT_RATINGS} from '../../../catalog/vocabulary.js';
import {
  filterConstraints,
  formatAlternatives,
  type Constraint,
  type TopicConstraint,
} from '../constraints.js';
import {FAMILY_TOPIC} from '../lexicon/genreTopics.js';
import type {ParsedClause} from './parseClause.js';

const SERIES_TOPICS = ['sitcoms', 'reality TV'];
/** In the body of a long post, a service is a filter only when it is asked for in such words. */
const SERVICE_DEMAND =
  /\b(?:only|must|has to|have to|needs? to|should be|available|(?:something|anything|preferably) on)\b|^on\b/;

function mergeServices(clauses: ParsedClause[], isLongPost: boolean): Constraint[] {
  const services = clauses
    .filter(({clause}) => !isLongPost || clause.isHeadline || SERVICE_DEMAND.test(clause.text))
    .flatMap(({filters}) => filterConstraints(filters, 'services'))
    .flatMap(filter => filter.services);
  return services.length > 0 ? [{type: 'services', services: [...new Set(services)]}] : [];
}

/** "A movie or a show" sets no kind. A post that mentions both apart usually cites a series and wants a movie. */
function mergeKinds(clauses: ParsedClause[], isLongPost: boolean): Constraint[] {
  const kindsByClause = clauses.map(({filters}) =>
    filterConstraints(filters, 'kind').map(({kind}) => kind),
  );
  const kinds = kindsByClause.flat();
  if (new Set(kinds).size === 1) {
    return [{type: 'kind', kind: kinds[0]}];
  }
  if (
    kinds.length === 0 ||
    !isLongPost ||
    kindsByClause.some(ofClause => new Set(ofClause).size > 1)
  ) {
    return [];
  }
  const seriesCount = kinds.filter(kind => kind === 'series').length;
  return [{type: 'kind', kind: 2 * seriesCount > kinds.length ? 'series' : 'movie'}];
}

function mergeRanges(filters: Constraint[], type: 'years' | 'runtime'): Constraint[] {
  const ranges = filterConstraints(filters, type);
  // "70s, 80s, 90s" lists alternatives, where "after 1990, before 2000" gives two bounds.
  const mins = ranges.flatMap(range => range.min ?? []);
  const maxes = ranges.flatMap(range => range.max ?? []);
  const min = mins.length > 0 ? Math.min(...mins) : null;
  const max = maxes.length > 0 ? Math.max(...maxes) : null;
  const isContradictory = min !== null && max !== null && min > max;
  return ranges.length > 0 && !isContradictory ? [{type, min, max}] : [];
}

function listImpliedFilters(topics: TopicConstraint[]): Constraint[] {
  const names = topics
    .filter(({isNegated, weight}) => !isNegated && weight >= 1)
    .map(({topic}) => topic.name);
  const implied: Constraint[] = [];
  if (names.includes(FAMILY_TOPIC.name)) {
    implied.push({type: 'audience', maxContentRating: 'PG'});
  }
  if (names.some(name => SERIES_TOPICS.includes(name))) {
    implied.push({type: 'kind', kind: 'series'});
  }
  return implied;
}

/** Of several ages, the youngest decides. */
function mergeAudiences(filters: Constraint[]): Constraint[] {
  const ratings = filterConstraints(filters, 'audience').map(filter => filter.maxContentRating);
  const maxContentRating = CONTENT_RATINGS.find(rating => ratings.includes(rating));
  return maxContentRating ? [{type: 'audience', maxContentRating}] : [];
}

/** Returns at most one filter of each type: the stated one, or else the one that a topic implies. */
export function mergeFilters(
  clauses: ParsedClause[],
  topics: TopicConstraint[],
  isLongPost: boolean,
): Constraint[] {
  const filters = clauses.flatMap(clause => clause.filters);
  const stated = [
    ...mergeKinds(clauses, isLongPost),
    ...mergeRanges(filters, 'years'),
    ...mergeRanges(filters, 'runtime'),
    ...mergeServices(clauses, isLongPost),
    ...mergeAudiences(filters),
    ...filterConstraints(filters, 'rating').slice(0, 1),
    ...filterConstraints(filters, 'topic').slice(0, 1),
  ];
  return [
    ...stated,
    ...listImpliedFilters(topics).filter(({type}) => !stated.some(filter => filter.type === type)),
  ];
}

/** Several regions are alternatives. In a long post, only the headline can require them. */
export function mergeRegions(clauses: ParsedClause[], isLongPost: boolean): Constraint[] {
  const mentions = clauses.flatMap(({filters, weight}) =>
    filterConstraints(filters, 'region').map(region => ({...region, weight})),
  );
  const negated = mentions.filter(({isNegated}) => isNegated);
  const requested = mentions.filter(({isNegated}) => !isNegated);
  if (requested.length === 0) {
    return negated;
  }

  const regions = [...new Set(requested.map(({region}) => region))];
  const weight = Math.max(...requested.map(mention => mention.weight));
  const region =
    regions.length === 1
      ? regions[0]
      : {
          label: formatAlternatives(regions.map(({label}) => label)),
          pattern: '',
          countries: regions.flatMap(({countries}) => countries),
        };
  return [
    ...negated,
    {type: 'region', region, weight, isNegated: false, isRequired: !isLongPost || weight === 1},
  ];
}
