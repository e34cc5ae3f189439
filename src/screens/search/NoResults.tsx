import {MagnifierIcon} from '@solar-icons/react-native/bold/magnifier';
import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';

interface NoResultsProps {
  /** Given while the service filter applies. */
  onShowAll?: () => void;
  onClear: () => void;
}

export function NoResults({onShowAll, onClear}: NoResultsProps): ReactElement {
  return (
    <EmptyState
      icon={MagnifierIcon}
      message="No titles found"
      detail={
        onShowAll
          ? 'It may be on a service you don’t have.'
          : 'Check the spelling, or try fewer words.'
      }
      action={
        onShowAll
          ? {label: 'Show all', onPress: onShowAll}
          : {label: 'Start over', onPress: onClear}
      }
    />
  );
}
