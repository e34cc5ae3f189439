import type {CatalogTitle} from '../catalog/catalogTitle.js';
import {loadEditorialLabels, matchEditorialLabels, type EditorialLabel} from './editorialLabels.js';
import {buildTitleAttributes, type TitleAttributes} from './titleAttributes.js';

export interface RankingIndex {
  attributes: TitleAttributes;
  labels: (EditorialLabel | undefined)[];
  titlesByQuality: number[];
}

export async function buildRankingIndex(titles: readonly CatalogTitle[]): Promise<RankingIndex> {
  return {
    attributes: await buildTitleAttributes(titles),
    labels: await matchEditorialLabels(titles, loadEditorialLabels()),
    titlesByQuality: [...titles.keys()].sort(
      (left, right) => (titles[right].voteCount ?? 0) - (titles[left].voteCount ?? 0),
    ),
  };
}
