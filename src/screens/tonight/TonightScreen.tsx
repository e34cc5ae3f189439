import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {tints} from '../../styles/theme';

export function TonightScreen(): ReactElement {
  return (
    <Screen tint={tints.teal}>
      <ScreenHeader title="Tonight" />
    </Screen>
  );
}
