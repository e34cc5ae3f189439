import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {type MoodAndEnergy, VibeForm} from '../../components/VibeForm';
import {useSubmitVibe} from '../../hooks/usePicks';
import {createId} from '../../services/createId';
import {colors, spacing} from '../../styles/theme';
import type {SharedDeckRequest} from './TogetherRound';

function StepHeading({heading, description}: {heading: string; description: string}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="screenTitle">
        {heading}
      </Text>
      <Text color={colors.textSupporting}>{description}</Text>
    </View>
  );
}

interface MoodStepsProps {
  /** The last round's request, whose moods fill the form and whose titles are not dealt again. */
  previousRequest: SharedDeckRequest | null;
  onDeckLoaded: (request: SharedDeckRequest) => void;
}

/** Asks the owner and then the guest for a mood and an energy, and requests their deck. */
export function MoodSteps({previousRequest, onDeckLoaded}: MoodStepsProps): ReactElement {
  const [owner, setOwner] = useState<MoodAndEnergy | undefined>(previousRequest?.vibe);
  const [isGuestStep, setIsGuestStep] = useState(false);
  const {mutate, reset, isPending, error} = useSubmitVibe();

  function submitOwner(value: MoodAndEnergy): void {
    setOwner(value);
    setIsGuestStep(true);
  }

  function returnToOwner(): void {
    reset();
    setIsGuestStep(false);
  }

  if (!owner || !isGuestStep) {
    return (
      <>
        <ScreenHeader title="Pick together" />
        <VibeForm
          key="owner"
          initialValue={owner}
          introduction={
            <StepHeading
              heading="First, your mood"
              description="You each give a mood, swipe the same five titles and see where you match."
            />
          }
          submitLabel="Next"
          onSubmit={submitOwner}
        />
      </>
    );
  }

  const vibe = {...owner, recentText: '', kind: null, maxRuntimeMinutes: null};
  function submitGuest(guest: MoodAndEnergy): void {
    const request = {deckId: createId(), vibe, guest, dealtIds: previousRequest?.dealtIds ?? []};
    mutate(request, {onSuccess: () => onDeckLoaded(request)});
  }

  return (
    <>
      <ScreenHeader title="Pick together" onBack={returnToOwner} />
      <VibeForm
        key="guest"
        initialValue={previousRequest?.guest}
        introduction={
          <StepHeading
            heading="Now, your guest’s mood"
            description="The five will suit you both. Their swipes never change your taste profile."
          />
        }
        submitLabel="Show our five"
        submitIcon={StarsIcon}
        isBusy={isPending}
        error={error}
        onSubmit={submitGuest}
      />
    </>
  );
}

const styles = StyleSheet.create({heading: {gap: spacing.xs, marginBottom: spacing.sm}});
