import {PlayIcon} from '@solar-icons/react-native/bold/play';
import {ClapperboardIcon} from '@solar-icons/react-native/linear/clapperboard';
import {EyeClosedIcon} from '@solar-icons/react-native/linear/eye-closed';
import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Artwork} from '../../components/Artwork';
import {Button} from '../../components/Button';
import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {isArtworkHidden} from '../../domain/blindMode';
import type {Title} from '../../domain/title';
import {isPlayableTrailerUrl} from '../../domain/trailer';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUserData} from '../../hooks/useUserData';
import {colors, radii, spacing, withOpacity} from '../../styles/theme';
import {TrailerPlayer} from './TrailerPlayer';
import {useOpenUrl} from '../../hooks/useOpenUrl';

export function useHeroSize(): {width: number; height: number} {
  const width = useWindowDimensions().width - 2 * spacing.md;
  return {width, height: (width * 9) / 16};
}

function BlindModeNotice({hasTrailer}: {hasTrailer: boolean}): ReactElement {
  return (
    <View style={styles.notice}>
      <Glyph icon={EyeClosedIcon} size={32} />
      <Text variant="section" centered maxFontSizeMultiplier={1.5}>
        Blind mode is on
      </Text>
      <Text variant="caption" centered maxFontSizeMultiplier={1.5}>
        {`Add it to tonight to reveal the ${hasTrailer ? 'poster and trailer' : 'poster'}`}
      </Text>
    </View>
  );
}

/** The trailer, or artwork where the trailer is hidden, missing, failing or on a web page. */
export function TitleHero({title}: {title: Title}): ReactElement {
  const size = useHeroSize();
  const openUrl = useOpenUrl();
  const isOnline = useIsOnline();
  const isHidden = useUserData(data => isArtworkHidden(data, title.id));
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const {trailerUrl} = title;

  const artwork = (
    <View aria-hidden testID="backdrop" style={styles.artwork}>
      <Artwork
        url={title.backdropUrl ?? title.posterUrl}
        width={size.width}
        isHidden={isHidden}
        fallback={
          !isHidden && (
            <View style={styles.fallback}>
              <Glyph icon={ClapperboardIcon} size={48} color={colors.lilac} />
            </View>
          )
        }
      />
    </View>
  );

  function renderContent(): ReactElement {
    if (isHidden) {
      return (
        <>
          {artwork}
          <BlindModeNotice hasTrailer={trailerUrl !== null} />
        </>
      );
    }
    if (trailerUrl === null || !isOnline) {
      return artwork;
    }
    const isWebPage = !isPlayableTrailerUrl(trailerUrl);
    if (isWebPage || trailerUrl === failedUrl) {
      return (
        <>
          {artwork}
          <Button
            label={isWebPage ? 'Watch trailer' : 'Retry trailer'}
            icon={PlayIcon}
            variant="glass"
            compact
            onPress={() => (isWebPage ? openUrl(trailerUrl) : setFailedUrl(null))}
            style={styles.button}
          />
        </>
      );
    }
    return (
      <TrailerPlayer
        key={trailerUrl}
        url={trailerUrl}
        cover={artwork}
        onError={() => setFailedUrl(trailerUrl)}
      />
    );
  }

  return <View style={[styles.frame, size]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.lg, backgroundColor: colors.page, overflow: 'hidden'},
  artwork: {...StyleSheet.absoluteFill, backgroundColor: colors.raised},
  fallback: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: withOpacity(colors.page, 0.55),
  },
  button: {position: 'absolute', left: 12, bottom: 12, backgroundColor: colors.floating},
});
