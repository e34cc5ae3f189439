import {ForbiddenCircleIcon as ForbiddenBoldIcon} from '@solar-icons/react-native/bold/forbidden-circle';
import {ForbiddenCircleIcon} from '@solar-icons/react-native/linear/forbidden-circle';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {useToast} from '../../components/Toast';
import {hideTitle, includesTitle, unhideTitle} from '../../domain/library';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useUserData} from '../../hooks/useUserData';

export function HideButton({title}: {title: Title}): ReactElement {
  const {store} = useServices();
  const showToast = useToast();
  const isHidden = useUserData(data => includesTitle(data.hidden, title.id));

  function restoreTitle(): void {
    store.update(data => unhideTitle(data, title.id));
  }

  function excludeTitle(): void {
    store.update(data => hideTitle(data, title.id, new Date()), [title]);
    showToast({message: 'We won’t suggest it again', onUndo: restoreTitle});
  }

  const toggleHidden = useDoubleTapGuard(isHidden ? restoreTitle : excludeTitle);
  return (
    <Button
      label={isHidden ? 'Hidden' : 'Not for me'}
      accessibilityLabel={isHidden ? 'Hidden. Suggest it again' : undefined}
      icon={isHidden ? ForbiddenBoldIcon : ForbiddenCircleIcon}
      variant={isHidden ? 'selected' : 'glass'}
      compact
      onPress={toggleHidden}
    />
  );
}
