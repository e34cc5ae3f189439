import type {Title} from './title';

/** Joins the pages of a list. An import between two page requests can repeat a title. */
export function mergePages(pages: {titles: Title[]}[]): Title[] {
  return [...new Map(pages.flatMap(page => page.titles).map(title => [title.id, title])).values()];
}
