import type { ComponentType, ReactElement } from 'react';

import { IdlePanel } from './IdlePanel';
import { InterruptedPanel } from './InterruptedPanel';
import { LivePanel } from './LivePanel';
import { WaitingPanel } from './WaitingPanel';
import { Screen } from '../../components/layout/Screen';
import { useRecording } from '../../hooks/useRecording';
import type { RecordingSnapshot } from '../../store/recordingStore';

const PANELS: Record<RecordingSnapshot['status'], ComponentType> = {
  idle: IdlePanel,
  waiting: WaitingPanel,
  recording: LivePanel,
  paused: LivePanel,
  interrupted: InterruptedPanel,
};

export function RecordScreen(): ReactElement {
  const Panel = PANELS[useRecording((snapshot) => snapshot.status)];
  return (
    <Screen hasTabBar>
      <Panel />
    </Screen>
  );
}
