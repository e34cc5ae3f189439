import {ClapperboardIcon} from '@solar-icons/react-native/linear/clapperboard';
import {EyeClosedIcon} from '@solar-icons/react-native/linear/eye-closed';
import type {Icon} from '@solar-icons/react-native/lib/types';
import {memo, type ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {isArtworkHidden} from '../domain/blindMode';
import type {Title} from '../domain/title';
import {useAdapters} from '../hooks/useAppContext';
import {useUserData} from '../hooks/useUserData';
import {colors, radii, sizes, spacing, withOpacity} from '../styles/theme';
import {Artwork} from './Artwork';
import {Glyph} from './Glyph';
import {Text} from './Text';

const MIN_WIDTH_FOR_NAME = 96;
const MIN_WIDTH_FOR_LARGE_NAME = 200;

interface PosterProps {
  title: Title;
  width: number;
  radius?: number;
  /** Adds the blur view in blind mode. Not for lists, where it crashes on Android. */
  hasBlurView?: boolean;
  /** False where the name is printed below the poster, so that blind mode does not repeat it. */
  showsName?: boolean;
  onLoadEnd?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface PosterCaptionProps {
  icon: Icon;
  name: string | null;
  width: number;
}

function PosterCaption({icon, name, width}: PosterCaptionProps): ReactElement {
  const isLarge = width >= MIN_WIDTH_FOR_LARGE_NAME;
  return (
    <View style={styles.caption}>
      <Glyph icon={icon} size={isLarge ? 40 : 22} />
      {name !== null && width >= MIN_WIDTH_FOR_NAME && (
        <Text
          variant={isLarge ? 'cardTitle' : 'label'}
          centered
          numberOfLines={4}
          maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      )}
    </View>
  );
}

/** A title's poster, with blind mode applied. The control around it carries the accessible name. */
export const Poster = memo(function Poster({
  title,
  width,
  radius = radii.md,
  hasBlurView = false,
  showsName = true,
  onLoadEnd,
  style,
}: PosterProps): ReactElement {
  const {Blur} = useAdapters();
  const isHidden = useUserData(data => isArtworkHidden(data, title.id));
  const size = {width, height: width / sizes.posterAspectRatio, borderRadius: radius};
  return (
    <View aria-hidden testID={`poster-${title.id}`} style={[styles.frame, size, style]}>
      <Artwork
        url={title.posterUrl}
        width={width}
        isHidden={isHidden}
        onLoadEnd={onLoadEnd}
        fallback={
          !isHidden && <PosterCaption icon={ClapperboardIcon} name={title.name} width={width} />
        }
      />
      {isHidden && hasBlurView && <Blur amount={24} />}
      {isHidden && (
        <PosterCaption icon={EyeClosedIcon} name={showsName ? title.name : null} width={width} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.raised, overflow: 'hidden'},
  caption: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: withOpacity(colors.page, 0.42),
  },
});
