import { useState, type ReactElement } from 'react';

import { IdlePanel } from './IdlePanel';
import { InterruptedPanel } from './InterruptedPanel';
import { LivePanel } from './LivePanel';
import { WaitingPanel } from './WaitingPanel';
import { Screen } from '../../components/layout/Screen';
import type { RecordingMode } from '../../domain/run';
import { useRecording } from '../../hooks/useRecording';
import { useSettings } from '../../hooks/useSettings';

export function RecordScreen(): ReactElement {
  const { defaultMode } = useSettings();
  return (
    <Screen hasTabBar>
      <StatusPanel key={defaultMode} initialMode={defaultMode} />
    </Screen>
  );
}

/** Holds the selected mode, so that it outlives `IdlePanel` and applies to the next run too. */
function StatusPanel({ initialMode }: { initialMode: RecordingMode }): ReactElement {
  const status = useRecording((snapshot) => snapshot.status);
  const [mode, setMode] = useState(initialMode);

  switch (status) {
    case 'idle':
      return <IdlePanel mode={mode} onModeChange={setMode} />;
    case 'waiting':
      return <WaitingPanel />;
    case 'recording':
    case 'paused':
      return <LivePanel />;
    case 'interrupted':
      return <InterruptedPanel />;
  }
}
