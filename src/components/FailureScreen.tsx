import {DangerTriangleIcon} from '@solar-icons/react-native/bold/danger-triangle';
import {type ReactElement, useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {useAdapters} from '../hooks/useAppContext';
import {NewerFormatError} from '../store/migrations';
import {tints} from '../styles/theme';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScrollPage} from './ScrollPage';

/** Replaces the app after a rendering error or when the store cannot be opened. */
export function FailureScreen({error, resetErrorBoundary}: FallbackProps): ReactElement {
  const {hideSplashScreen} = useAdapters();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  const isNewerFormat = error instanceof NewerFormatError;
  return (
    <Screen tint={tints.violet}>
      <ScrollPage>
        <EmptyState
          icon={DangerTriangleIcon}
          message={isNewerFormat ? 'Update Duskreel to continue' : 'Something went wrong'}
          detail={
            isNewerFormat
              ? 'Your data was saved by a newer version, and is untouched.'
              : 'Your queue, ratings and taste are still on this phone.'
          }
          action={{
            label: isNewerFormat ? 'Try again' : 'Back to Home',
            onPress: () => resetErrorBoundary(),
          }}
        />
      </ScrollPage>
    </Screen>
  );
}
