import type {UserData} from './records';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `query` first, in place of an earlier entry that differs only in letter case. */
export function addRecentSearch(data: UserData, query: string): UserData {
  const text = query.trim();
  if (text === '') {
    return data;
  }
  const others = data.recentSearches.filter(other => other.toLowerCase() !== text.toLowerCase());
  return {...data, recentSearches: [text, ...others].slice(0, MAX_RECENT_SEARCH_COUNT)};
}

export function clearRecentSearches(data: UserData): UserData {
  return {...data, recentSearches: []};
}
