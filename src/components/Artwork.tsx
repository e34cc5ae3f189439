import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';

import {getSizedImageUrl} from '../domain/imageUrl';
import {useAdapters} from '../hooks/useAppContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {gradients} from '../styles/theme';

/** The largest radius that Android's blur supports. */
const HIDDEN_BLUR_RADIUS = 25;
/** The radius is in image pixels, so a small image blurs the most. */
const HIDDEN_PIXEL_WIDTH = 120;
/** A failed image is retried once, since a busy server refuses to render. */
const RETRY_DELAY_MS = 5000;

interface ArtworkProps {
  url: string;
  /** The displayed width in points. */
  width: number;
  isHidden: boolean;
  /** Shown on a gradient when the image fails to load. */
  fallback?: ReactNode;
  onLoadEnd?: () => void;
}

/** An image that fills its parent, blurred at the source when hidden. */
export function Artwork({url, width, isHidden, fallback, onLoadEnd}: ArtworkProps): ReactElement {
  const {CachedImage, Gradient} = useAdapters();
  const uri = getSizedImageUrl(
    url,
    isHidden ? HIDDEN_PIXEL_WIDTH : PixelRatio.getPixelSizeForLayoutSize(width),
  );
  const [retryCount, setRetryCount] = useState(0);
  // A change of connectivity is also a new attempt, so a failed image loads on reconnecting.
  const attempt = `${uri} ${useIsOnline()} ${retryCount}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  useEffect(() => {
    if (failedAttempt === null) {
      return undefined;
    }
    const timer = setTimeout(() => setRetryCount(1), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedAttempt]);

  if (failedAttempt === attempt) {
    return (
      <Gradient
        colors={gradients.missingArtwork}
        direction="diagonal"
        style={StyleSheet.absoluteFill}>
        {fallback}
      </Gradient>
    );
  }
  return (
    <CachedImage
      // A native image view keeps its last frame when only its props change.
      key={`${url} ${isHidden}`}
      uri={uri}
      blurRadius={isHidden ? HIDDEN_BLUR_RADIUS : 0}
      onLoad={onLoadEnd}
      onError={() => {
        setFailedAttempt(attempt);
        onLoadEnd?.();
      }}
    />
  );
}
