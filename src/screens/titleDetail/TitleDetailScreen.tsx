import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollPage} from '../../components/ScrollPage';
import type {ScreenProps} from '../../navigation/routes';
import {spacing, tints} from '../../styles/theme';
import {HideButton} from './HideButton';
import {ShareButton} from './ShareButton';
import {TitleContent} from './TitleContent';
import {TitleSkeleton} from './TitleSkeleton';
import {useTitle} from './useTitle';

export function TitleDetailScreen({route, navigation}: ScreenProps<'TitleDetail'>): ReactElement {
  const {kind, id, source = 'rail'} = route.params;
  const state = useTitle(kind, id);
  return (
    <Screen tint={tints.blue}>
      <ScreenHeader
        action={
          state.status === 'loaded' && (
            <View style={styles.actions}>
              <HideButton title={state.title} />
              <ShareButton title={state.title} />
            </View>
          )
        }
      />
      {/* A link to another title changes the params of this screen, so the key resets its state. */}
      {state.status === 'loaded' && <TitleContent key={id} title={state.title} source={source} />}
      {state.status === 'loading' && <TitleSkeleton />}
      {state.status === 'failed' && (
        <ScrollPage>
          <ErrorState error={state.error} onRetry={state.retry} />
        </ScrollPage>
      )}
      {state.status === 'unavailable' && (
        <ScrollPage>
          <EmptyState
            icon={ClapperboardIcon}
            message="Title unavailable"
            detail="The link may be incomplete, or the title isn’t in our catalog."
            action={{label: 'Find something else', onPress: () => navigation.popToTop()}}
          />
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
