import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {normalizeName} from '../../catalog/names/normalize.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';
import {getOrInsert} from './getOrInsert.js';

export interface Franchises {
  /** For each title, the `titleIndex` of its franchise's earliest title, which may be its own. */
  firstTitles: Uint32Array;
  /** 1 where an earlier part should be seen first. */
  sequelFlags: Uint8Array;
}

interface Member {
  titleIndex: number;
  /** The name without its article, subtitle and part number: "Rocky IV" gives "rocky". */
  baseName: string;
  isNumbered: boolean;
}

const LEAD_ACTOR_COUNT = 3;
/** "Harry Potter and the ..." has a subtitle, and "Beauty and the Beast" has none. */
const SUBTITLE_PATTERN = /(?::| [-–] |(?<=^(?!The )\S+ \S+) and the ).*/;
const ARTICLE_PATTERN = /^(?:the|a|an) /;
const PART_PATTERN = / (?:(?:part|chapter|vol|volume|episode) \w+|ii|iii|iv|vi|vii|viii|ix)$/;
/** A digit may belong to the name ("Super 8"), so it needs an earlier title of the base name. */
const DIGIT_PATTERN = / [2-9v]$/;

function createMember(title: CatalogTitle, titleIndex: number): Member {
  const mainName = normalizeName(title.name.replace(SUBTITLE_PATTERN, '')).replace(
    ARTICLE_PATTERN,
    '',
  );
  const baseName = mainName.replace(PART_PATTERN, '') || title.name;
  return {titleIndex, baseName, isNumbered: baseName !== mainName};
}

function listPeople({cast, directors}: CatalogTitle): string[] {
  return [...new Set([...cast.slice(0, LEAD_ACTOR_COUNT), ...directors])];
}

/** An earlier title with two people in common, or with one and a name that this one extends. */
function findPredecessor(
  member: Member,
  people: string[],
  membersByPerson: Map<string, Member>,
): Member | undefined {
  const earlierMembers = people
    .map(person => membersByPerson.get(person))
    .filter(earlier => earlier !== undefined);
  return earlierMembers.find(
    (earlier, position) =>
      member.baseName.startsWith(earlier.baseName) || earlierMembers.indexOf(earlier) < position,
  );
}

/**
 * Links titles whose names start with the same word, given in order of release. A title joins the
 * franchise of its predecessor, or else of an earlier title with the same base name, such as a remake.
 */
function linkMembers(
  titles: readonly CatalogTitle[],
  members: Member[],
  {firstTitles, sequelFlags}: Franchises,
): void {
  const membersByName = new Map<string, Member>();
  const membersByPerson = new Map<string, Member>();
  for (const member of members) {
    const {titleIndex, baseName, isNumbered} = member;
    const people = listPeople(titles[titleIndex]);
    const predecessor =
      findPredecessor(member, people, membersByPerson) ??
      (DIGIT_PATTERN.test(baseName)
        ? membersByName.get(baseName.replace(DIGIT_PATTERN, ''))
        : undefined);
    const relative = predecessor ?? membersByName.get(baseName);

    firstTitles[titleIndex] = relative ? firstTitles[relative.titleIndex] : titleIndex;
    sequelFlags[titleIndex] = Number(isNumbered || predecessor !== undefined);
    membersByName.set(baseName, member);
    people.forEach(person => membersByPerson.set(person, member));
  }
}

export async function findFranchises(
  titles: readonly CatalogTitle[],
  labels: readonly (EditorialLabel | undefined)[],
): Promise<Franchises> {
  const membersByFirstWord = new Map<string, Member[]>();
  await forEachYielding(titles, (title, titleIndex) => {
    const member = createMember(title, titleIndex);
    const firstWord = member.baseName.split(' ', 1)[0].replace(/s$/, '');
    getOrInsert(membersByFirstWord, firstWord, () => []).push(member);
  });

  const franchises: Franchises = {
    firstTitles: new Uint32Array(titles.length),
    sequelFlags: new Uint8Array(titles.length),
  };
  await forEachYielding([...membersByFirstWord.values()], members => {
    members.sort((left, right) => titles[left.titleIndex].year - titles[right.titleIndex].year);
    linkMembers(titles, members, franchises);
  });
  labels.forEach((label, titleIndex) => {
    if (label) {
      franchises.sequelFlags[titleIndex] = Number(label.tags.includes('sequel'));
    }
  });
  return franchises;
}
