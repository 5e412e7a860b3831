import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { chooseFile } from './browserPlatform';
import { storeDatabaseFile } from './persistentDatabase';
import type { Preview } from './preview';
import { SystemOutput } from './SystemOutput';
import { invalidateLocalRuns } from '../../src/services/queryClient';
import { parseTrackText } from '../cli/parseTrackText';
import { createDemoRuns } from '../demoRuns';
import { ChoiceGroup, ControlButton, ControlGroup, PanelText } from '../playback/controls';

const TEN_MINUTES_MS = 10 * 60 * 1000;

async function loadDatabase(): Promise<void> {
  const file = await chooseFile();
  if (!file) return;
  await storeDatabaseFile(new Uint8Array(await file.arrayBuffer()));
  window.location.reload();
}

export function PreviewControls({
  database,
  platform,
  services,
  simulator,
}: Preview): ReactElement {
  const { isOnline } = useStore(platform.network.store);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const [loadError, setLoadError] = useState<string | null>(null);

  async function loadRecording(): Promise<void> {
    const file = await platform.files.pickFile();
    if (!file) return;
    try {
      simulator.loadRecording(file.name, parseTrackText(file.name, await file.readText()));
      setLoadError(null);
    } catch (error) {
      setLoadError(String(error));
    }
  }

  function addDemoRuns(): void {
    services.repositories.saveRuns(createDemoRuns(simulator.clock.getTimestampMs()));
    invalidateLocalRuns(services.queryClient);
  }

  function changeStorage(isFull: boolean): void {
    database.setWriteFailure(isFull);
    setIsStorageFull(isFull);
  }

  async function relaunchApp(delayMs: number): Promise<void> {
    simulator.stopTicking();
    await database.saveBytes();
    simulator.store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + delayMs }));
    window.location.reload();
  }

  return (
    <>
      <ChoiceGroup
        title="Network"
        valuesByLabel={{ Online: true, Offline: false }}
        value={isOnline}
        onChange={(value) => platform.network.store.setState({ isOnline: value })}
      />
      <ChoiceGroup
        title="Storage"
        valuesByLabel={{ Free: false, Full: true }}
        value={isStorageFull}
        onChange={changeStorage}
      />
      <ControlGroup title="Data">
        <ControlButton label="Load a recording" onPress={loadRecording} />
        <ControlButton label="Add demo runs" isDisabled={isStorageFull} onPress={addDemoRuns} />
        <ControlButton label="Load a database" onPress={loadDatabase} />
        {loadError !== null && <PanelText>{loadError}</PanelText>}
      </ControlGroup>
      <ControlGroup title="Kill the app">
        <ControlButton label="Relaunch now" onPress={() => relaunchApp(0)} />
        <ControlButton label="Relaunch in 10 min" onPress={() => relaunchApp(TEN_MINUTES_MS)} />
      </ControlGroup>
      <SystemOutput platform={platform} />
    </>
  );
}
