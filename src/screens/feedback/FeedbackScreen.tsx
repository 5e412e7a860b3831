import type { ReactElement } from 'react';

import { StackScreen } from '../../components/layout/StackScreen';

export function FeedbackScreen(): ReactElement {
  return <StackScreen title="Feedback">{null}</StackScreen>;
}
