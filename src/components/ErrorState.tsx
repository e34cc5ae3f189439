import {CloudCrossIcon} from '@solar-icons/react-native/bold/cloud-cross';
import {WiFiOffIcon} from '@solar-icons/react-native/bold/wi-fi-off';
import type {ReactElement} from 'react';

import {getErrorMessage, isApiError} from '../services/apiError';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen whose request failed and that has nothing else to show. */
export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isApiError(error, 'offline') ? WiFiOffIcon : CloudCrossIcon}
      message={getErrorMessage(error)}
      action={{label: 'Try again', onPress: () => onRetry()}}
    />
  );
}
