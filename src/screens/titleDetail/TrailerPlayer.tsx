import {useIsFocused} from '@react-navigation/native';
import {PauseIcon} from '@solar-icons/react-native/bold/pause';
import {PlayIcon} from '@solar-icons/react-native/bold/play';
import {MutedIcon} from '@solar-icons/react-native/linear/muted';
import {VolumeLoudIcon} from '@solar-icons/react-native/linear/volume-loud';
import {focusManager} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useRef, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Video, {type VideoRef} from 'react-native-video';

import {EdgeFade} from '../../components/EdgeFade';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {formatPlaybackTime} from '../../domain/trailer';
import {spacing} from '../../styles/theme';
import {SeekBar} from './SeekBar';

interface TrailerPlayerProps {
  url: string;
  /** Covers the video before it starts and after it ends. */
  cover: ReactNode;
  onError: () => void;
}

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Fills its parent. Plays muted on mount, unless motion is reduced, and only while in focus. */
export function TrailerPlayer({url, cover, onError}: TrailerPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isPlayRequested, setIsPlayRequested] = useState(!useReducedMotion());
  const [isMuted, setIsMuted] = useState(true);
  const [isReady, setIsReady] = useState(false);
  const [position, setPosition] = useState(0);
  const [duration, setDuration] = useState(0);

  function seekTo(seconds: number): void {
    videoRef.current?.seek(seconds);
    setPosition(seconds);
  }

  function rewindAndStop(): void {
    setIsPlayRequested(false);
    seekTo(0);
  }

  return (
    <>
      <Video
        ref={videoRef}
        testID="trailer"
        source={{uri: url}}
        paused={!(isReady && isPlayRequested && isScreenFocused && isAppActive)}
        muted={isMuted}
        // A muted trailer takes no audio focus, so the viewer's music keeps playing.
        disableFocus={isMuted}
        mixWithOthers={isMuted ? 'mix' : 'inherit'}
        ignoreSilentSwitch="ignore"
        resizeMode="contain"
        onLoad={event => setDuration(event.duration)}
        onReadyForDisplay={() => setIsReady(true)}
        onProgress={event => setPosition(event.currentTime)}
        onEnd={rewindAndStop}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {position === 0 && cover}
      <EdgeFade height={72} />
      <View style={styles.controls}>
        <IconButton
          icon={isPlayRequested ? PauseIcon : PlayIcon}
          label={isPlayRequested ? 'Pause trailer' : 'Play trailer'}
          variant="plain"
          onPress={() => setIsPlayRequested(!isPlayRequested)}
        />
        {duration > 0 ? (
          <SeekBar position={position} duration={duration} onSeek={seekTo} />
        ) : (
          <Text variant="caption" style={styles.status}>
            Loading trailer…
          </Text>
        )}
        {duration > 0 && (
          <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.4} style={styles.time}>
            {formatPlaybackTime(position)}
          </Text>
        )}
        <IconButton
          icon={isMuted ? MutedIcon : VolumeLoudIcon}
          label={isMuted ? 'Unmute trailer' : 'Mute trailer'}
          variant="plain"
          onPress={() => setIsMuted(!isMuted)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  status: {flex: 1},
  time: {marginLeft: spacing.sm, fontVariant: ['tabular-nums']},
});
