import {ShareIcon} from '@solar-icons/react-native/linear/share';
import type {ReactElement} from 'react';

import {IconButton} from '../../components/IconButton';
import {useToast} from '../../components/Toast';
import type {Title} from '../../domain/title';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';

export function ShareButton({title}: {title: Title}): ReactElement {
  const {shareSheet} = useAdapters();
  const {api, analytics} = useServices();
  const showToast = useToast();

  const shareTitle = useDoubleTapGuard(async () => {
    try {
      await shareSheet.shareLink(
        `How about ${title.name} (${title.year}) tonight?`,
        api.getShareUrl(title),
      );
      analytics.trackEvent('title_shared', title.id);
    } catch {
      showToast({message: 'Couldn’t share this title', tone: 'warning'});
    }
  });

  return <IconButton icon={ShareIcon} label="Share" onPress={shareTitle} />;
}
