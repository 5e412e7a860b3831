import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function PublicRunScreen(): ReactElement {
  return <StackScreen title="PublicRun">{null}</StackScreen>;
}
