import {UndoLeftRoundIcon} from '@solar-icons/react-native/linear/undo-left-round';
import type {ReactElement} from 'react';

import {useTransientValue} from '../../hooks/useTransientValue';
import {IconButton} from '../IconButton';
import {EXIT_DURATION_MS} from './useCardMotion';

interface UndoButtonProps {
  canUndo: boolean;
  onUndo: () => void;
}

/** Disabled while the card returns, so that a double tap undoes one decision. */
export function UndoButton({canUndo, onUndo}: UndoButtonProps): ReactElement {
  const [isReturning, setIsReturning] = useTransientValue<true>();
  function undoOnce(): void {
    setIsReturning(true, EXIT_DURATION_MS);
    onUndo();
  }
  return (
    <IconButton
      icon={UndoLeftRoundIcon}
      label="Undo"
      disabled={!canUndo || isReturning === true}
      onPress={undoOnce}
    />
  );
}
