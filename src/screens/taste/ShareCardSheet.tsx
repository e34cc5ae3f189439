import {ShareIcon} from '@solar-icons/react-native/linear/share';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {Sheet} from '../../components/Sheet';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {radii, spacing} from '../../styles/theme';
import {CARD_SIZE, ShareCard, type ShareCardContent} from './ShareCard';

const IMAGE_WIDTH = 1080;
const IMAGE_HEIGHT = 1920;
/** Lets the sheet finish its transition, during which iOS cannot present the share sheet. */
const CAPTURE_DELAY_MS = 500;
const POSTER_TIMEOUT_MS = 10_000;
/** The preview's share of the window's height. */
const PREVIEW_HEIGHT_RATIO = 0.56;

interface ShareCardSheetProps {
  content: ShareCardContent;
  onClose: () => void;
}

/** Previews the card, and opens the share sheet with its image once the posters have loaded. */
export function ShareCardSheet({content, onClose}: ShareCardSheetProps): ReactElement {
  const {captureView, shareSheet} = useAdapters();
  const {analytics} = useServices();
  const cardRef = useRef<View>(null);
  const [loadedIds, setLoadedIds] = useState<string[]>([]);
  const arePostersLoaded = content.likedTitles.every(title => loadedIds.includes(title.id));
  const scale = (useWindowDimensions().height * PREVIEW_HEIGHT_RATIO) / CARD_SIZE.height;

  const {
    mutate: shareCard,
    isIdle,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async () =>
      shareSheet.shareImage(await captureView(cardRef, IMAGE_WIDTH, IMAGE_HEIGHT)),
    onSuccess: () => analytics.trackEvent('taste_card_shared'),
  });

  useEffect(() => {
    if (!isIdle) {
      return undefined;
    }
    const timer = setTimeout(
      () => shareCard(),
      arePostersLoaded ? CAPTURE_DELAY_MS : POSTER_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isIdle, arePostersLoaded, shareCard]);

  return (
    <Sheet title="Your taste card" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={`Taste card: ${content.archetype}`}
        style={[
          styles.preview,
          {width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale},
        ]}>
        {/* The scale is outside the captured view, so the image keeps its full resolution. */}
        <View aria-hidden style={{transform: [{scale}]}}>
          <ShareCard
            ref={cardRef}
            content={content}
            onPosterLoadEnd={id => setLoadedIds(ids => [...ids, id])}
          />
        </View>
      </View>
      {isError && <InlineMessage message="Couldn’t share your card" />}
      <View style={styles.buttons}>
        <Button label="Done" variant="glass" onPress={onClose} style={styles.button} />
        <Button
          label="Share"
          icon={ShareIcon}
          isBusy={isIdle || isPending}
          onPress={() => shareCard()}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
