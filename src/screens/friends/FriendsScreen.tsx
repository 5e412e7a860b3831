import type { ReactElement } from 'react';

import { TabScreen } from '../../components/layout/TabScreen';

export function FriendsScreen(): ReactElement {
  return <TabScreen title="Friends">{null}</TabScreen>;
}
