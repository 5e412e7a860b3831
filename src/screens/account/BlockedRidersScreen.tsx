import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function BlockedRidersScreen(): ReactElement {
  return <StackScreen title="BlockedRiders">{null}</StackScreen>;
}
