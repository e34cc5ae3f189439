import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Button} from './Button';

interface AddToTonightButtonProps {
  isQueued: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddToTonightButton({isQueued, ...props}: AddToTonightButtonProps): ReactElement {
  return (
    <Button
      label={isQueued ? 'Added to tonight' : 'Add to tonight'}
      accessibilityLabel={isQueued ? 'Added to tonight. Remove' : undefined}
      icon={MoonStarsIcon}
      variant={isQueued ? 'selected' : 'main'}
      {...props}
    />
  );
}
