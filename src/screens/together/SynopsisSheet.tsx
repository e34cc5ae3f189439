import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';

interface SynopsisSheetProps {
  title: Title;
  onClose: () => void;
}

/** Replaces the detail screen during a turn, since its controls change the owner's data. */
export function SynopsisSheet({title, onClose}: SynopsisSheetProps): ReactElement {
  return (
    <Sheet
      title={title.name}
      description={joinFacts(title.year, ...title.genres)}
      onClose={onClose}>
      <Text>{title.synopsis || 'No synopsis for this one yet.'}</Text>
      <Button label="Close" variant="glass" onPress={onClose} />
    </Sheet>
  );
}
