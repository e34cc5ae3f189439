import {CloseIcon} from '@solar-icons/react-native/linear/close';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {IconButton} from '../../components/IconButton';
import {Poster} from '../../components/Poster';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {closeFollowUp, getFollowUpTitleId} from '../../domain/followUp';
import {formatCount} from '../../domain/format';
import {includesTitle, markWatched, rateTitle} from '../../domain/library';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useUserData} from '../../hooks/useUserData';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

/** Asks once whether the viewer watched an earlier day's choice, then for a rating. */
export function FollowUpCard({now}: {now: Date}): ReactElement | null {
  const {store} = useServices();
  const showToast = useToast();
  const dueTitleId = useUserData(data => getFollowUpTitleId(data, now));
  // "Yes" clears the stored choice, so the rating step keeps the id itself.
  const [confirmedTitleId, setConfirmedTitleId] = useState<string | null>(null);
  const titleId = dueTitleId ?? confirmedTitleId;
  const title: Title | undefined = useCachedTitles(titleId ? [titleId] : []).titles[0];
  const isWatched = useUserData(data => titleId !== null && includesTitle(data.watched, titleId));
  // The stars appear where "Yes, I did" was, so both answers share one guard.
  const runAnswer = useDoubleTapGuard((answer: () => void) => answer());

  if (!title) {
    return null;
  }

  const confirmWatched = (): void => {
    setConfirmedTitleId(title.id);
    store.update(data => markWatched(closeFollowUp(data, title.id), title.id, new Date()), [title]);
  };
  const saveRating = (stars: number): void => {
    setConfirmedTitleId(null);
    store.update(
      data => rateTitle(closeFollowUp(data, title.id), title, stars, new Date()),
      [title],
    );
    showToast({message: `You gave ${title.name} ${formatCount(stars, 'star')}`});
  };
  const dismissCard = (): void => {
    setConfirmedTitleId(null);
    store.update(data => closeFollowUp(data, title.id));
  };

  return (
    <FadeIn style={styles.card}>
      <Poster title={title} width={64} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.question}>
            <Text variant="caption" color={colors.textSupporting}>
              Your last pick
            </Text>
            <Text role="heading" variant="bodyStrong" numberOfLines={3}>
              {isWatched ? `How was ${title.name}?` : `Did you watch ${title.name}?`}
            </Text>
          </View>
          <IconButton
            icon={CloseIcon}
            label="Dismiss"
            variant="plain"
            color={colors.textSupporting}
            onPress={dismissCard}
          />
        </View>
        <View style={styles.answers}>
          {isWatched ? (
            <StarRating stars={0} onRate={stars => runAnswer(() => saveRating(stars))} />
          ) : (
            <>
              <Button
                label="Yes, I did"
                variant="light"
                compact
                onPress={() => runAnswer(confirmWatched)}
              />
              <Button label="Not yet" variant="glass" compact onPress={dismissCard} />
            </>
          )}
        </View>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: {
    ...glassSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: spacing.md,
    padding: 12,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
  body: {flex: 1, gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'flex-start'},
  question: {flex: 1},
  answers: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
