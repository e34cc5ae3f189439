import {ShareIcon} from '@solar-icons/react-native/linear/share';
import {type ReactElement, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {formatCount} from '../../domain/format';
import {getLikedTitleIds} from '../../domain/preferences';
import {computeSwipeStats, SWIPES_PER_PERSONA} from '../../domain/tasteMetrics';
import {useTabBarClearance} from '../../hooks/useBottomClearance';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useUserData} from '../../hooks/useUserData';
import {spacing, tints} from '../../styles/theme';
import {Insights} from './Insights';
import {PersonaSection} from './PersonaSection';
import {RingRow} from './RingRow';
import {ShareCardSheet} from './ShareCardSheet';
import {TasteArtwork} from './TasteArtwork';
import {UnlockProgress} from './UnlockProgress';

const FANNED_POSTER_COUNT = 3;
/** On a shorter window the artwork would push the way to unlock the rings under the tab bar. */
const MIN_WINDOW_HEIGHT_FOR_LOCKED_ARTWORK = 760;

export function TasteScreen(): ReactElement {
  const paddingBottom = useTabBarClearance();
  const windowHeight = useWindowDimensions().height;
  const swipes = useUserData(data => data.swipes);
  const {archetype, persona, archetypeMatch, genreWeights} = useUserData(data => data.tasteProfile);
  const likedIds = useUserData(getLikedTitleIds);
  const liked = useCachedTitles(likedIds.slice(0, FANNED_POSTER_COUNT));
  const stats = useMemo(() => computeSwipeStats(swipes, new Date()), [swipes]);
  const [isSharing, setIsSharing] = useState(false);

  const isUnlocked = swipes.length >= SWIPES_PER_PERSONA;
  const hasRoomForArtwork = isUnlocked || windowHeight >= MIN_WINDOW_HEIGHT_FOR_LOCKED_ARTWORK;
  const hasPersona = isUnlocked && archetype !== '';
  const ringValues = {
    exploration: stats.exploration,
    conviction: stats.conviction,
    archetypeMatch: hasPersona ? archetypeMatch : undefined,
  };

  return (
    <Screen tint={tints.plum}>
      <ScrollView
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{paddingBottom}}>
        <TabHeader
          overline={
            swipes.length > 0
              ? `From ${formatCount(swipes.length, 'swipe')}`
              : 'It grows with every swipe'
          }
          title="Your taste"
          action={
            hasPersona && (
              <Button
                label="Share card"
                icon={ShareIcon}
                variant="glass"
                compact
                onPress={() => setIsSharing(true)}
              />
            )
          }
        />
        {!liked.isLoading && (
          <FadeIn style={styles.content}>
            {hasRoomForArtwork && (
              <TasteArtwork archetype={hasPersona ? archetype : ''} likedTitles={liked.titles} />
            )}
            {isUnlocked && <PersonaSection />}
            <RingRow values={isUnlocked ? ringValues : {}} />
            {!isUnlocked && <UnlockProgress swipeCount={swipes.length} />}
            <Insights stats={stats} genreWeights={genreWeights} />
          </FadeIn>
        )}
      </ScrollView>
      {isSharing && (
        <ShareCardSheet
          content={{archetype, persona, likedTitles: liked.titles, ringValues}}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 18, paddingHorizontal: spacing.md},
});
