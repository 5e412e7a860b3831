import type { ReactElement } from 'react';

import { TabScreen } from '../../components/layout/TabScreen';

export function SpotsScreen(): ReactElement {
  return <TabScreen title="Spots">{null}</TabScreen>;
}
