import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {normalizeName} from '../../catalog/names/normalize.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';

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

const SUBTITLE_PATTERN = /(?::| [-–] | and the ).*/;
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

/**
 * Links titles whose names start with the same word, given in order of release. Two are one
 * franchise when they share their base name, a lead actor or a director.
 */
function linkMembers(
  titles: readonly CatalogTitle[],
  members: Member[],
  {firstTitles, sequelFlags}: Franchises,
): void {
  const firstTitleByKey = new Map<string, number>();
  for (const {titleIndex, baseName, isNumbered} of members) {
    const {cast, directors} = titles[titleIndex];
    const people = [...cast.slice(0, 3), ...directors];
    const predecessorKeys = DIGIT_PATTERN.test(baseName)
      ? [baseName.slice(0, -2), ...people]
      : people;
    const predecessorKey = predecessorKeys.find(key => firstTitleByKey.has(key));
    const firstTitle = firstTitleByKey.get(predecessorKey ?? baseName) ?? titleIndex;

    firstTitles[titleIndex] = firstTitle;
    sequelFlags[titleIndex] = Number(isNumbered || predecessorKey !== undefined);
    for (const key of [baseName, ...people]) {
      firstTitleByKey.set(key, firstTitle);
    }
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
    const members = membersByFirstWord.get(firstWord) ?? [];
    members.push(member);
    membersByFirstWord.set(firstWord, members);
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
