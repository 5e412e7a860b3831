import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function SpotScreen(): ReactElement {
  return <StackScreen title="Spot">{null}</StackScreen>;
}
