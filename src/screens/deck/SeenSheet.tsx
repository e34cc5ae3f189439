import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {StarRating} from '../../components/StarRating';
import {rateTitle} from '../../domain/library';
import type {Title} from '../../domain/title';
import {useServices} from '../../hooks/useAppContext';

interface SeenSheetProps {
  title: Title;
  onClose: () => void;
}

export function SeenSheet({title, onClose}: SeenSheetProps): ReactElement {
  const {store} = useServices();

  function saveRating(stars: number): void {
    store.update(data => rateTitle(data, title, stars, new Date()));
    onClose();
  }

  return (
    <Sheet
      title={`How was ${title.name}?`}
      description="It’s marked as watched and won’t come up again. A rating sharpens your picks."
      onClose={onClose}>
      <StarRating stars={0} onRate={saveRating} />
      <Button label="Skip rating" variant="glass" onPress={onClose} />
    </Sheet>
  );
}
