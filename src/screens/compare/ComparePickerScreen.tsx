import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function ComparePickerScreen(): ReactElement {
  return <StackScreen title="ComparePicker">{null}</StackScreen>;
}
