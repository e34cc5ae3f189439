import {type ReactElement, useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {demoteShownTitles, getLeadingIds, type HomeRail} from '../../domain/homeRails';
import type {Title} from '../../domain/title';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {type ListSource, useTitleList} from '../../hooks/useTitleList';
import {isApiError} from '../../services/apiError';
import {RailSection} from './RailSection';

interface SuggestionRailProps {
  rail: HomeRail;
  /** The ids that lead the rails above this one. */
  shownIds: string[];
  onLeadingIdsChange: (railKey: string, ids: string[]) => void;
}

function LoadedRail({
  rail,
  heading,
  source,
  shownIds,
  onLeadingIdsChange,
}: SuggestionRailProps & {heading: string; source: ListSource}): ReactElement | null {
  const list = useTitleList(source);
  const titles = demoteShownTitles(list.titles, shownIds);
  const leadingIds = useShallow(getLeadingIds)(titles);
  useEffect(() => {
    if (leadingIds.length > 0) {
      onLeadingIdsChange(rail.key, leadingIds);
    }
  }, [onLeadingIdsChange, rail.key, leadingIds]);

  // An empty rail, or one that is not cached while offline, has nothing for the viewer to act on.
  const canRetry = list.error !== null && !isApiError(list.error, 'offline');
  if (titles.length === 0 && !list.isLoading && !canRetry) {
    return null;
  }
  return <RailSection heading={heading} source={source} list={{...list, titles}} />;
}

/** A genre or "Because you liked" rail, which requests its titles when it mounts. */
export function SuggestionRail(props: SuggestionRailProps): ReactElement | null {
  const {rail} = props;
  const likedTitle: Title | undefined = useCachedTitles(rail.type === 'liked' ? [rail.titleId] : [])
    .titles[0];
  if (rail.type === 'genre') {
    return (
      <LoadedRail {...props} heading={rail.genre} source={{type: 'genre', genre: rail.genre}} />
    );
  }
  if (!likedTitle) {
    return null;
  }
  const {name, kind, id} = likedTitle;
  return (
    <LoadedRail
      {...props}
      heading={`Because you liked ${name}`}
      source={{type: 'similar', kind, id}}
    />
  );
}
