import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function MyUploadsScreen(): ReactElement {
  return <StackScreen title="MyUploads">{null}</StackScreen>;
}
