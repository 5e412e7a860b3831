import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceGroup } from './controls';
import type { Simulator } from './simulator';
import type { AccessScenario } from '../fakes/fakeLocation';

const PLAYBACK_RATES = { '1×': 1, '5×': 5, '20×': 20, '100×': 100 };
const ACCURACIES_M = { Good: 4, Weak: 26, 'No signal': null };
const SCENARIOS: Record<string, AccessScenario> = {
  Always: 'always',
  'While using': 'whileUsing',
  Approximate: 'approximate',
  Denied: 'denied',
  'Location off': 'servicesOff',
};

export function GpsControls({ simulator }: { simulator: Simulator }): ReactElement {
  const locationStore = simulator.location.store;
  const playbackRate = useStore(simulator.store, (state) => state.playbackRate);
  const { accuracyM, scenario } = useStore(locationStore);

  /** Acts as a change in system settings followed by a return to the app. */
  function changeScenario(nextScenario: AccessScenario): void {
    locationStore.setState({
      scenario: nextScenario,
      wasForegroundRequested: true,
      wasBackgroundRequested: true,
    });
    focusManager.onFocus();
  }

  return (
    <>
      <ChoiceGroup
        title="Playback speed"
        valuesByLabel={PLAYBACK_RATES}
        value={playbackRate}
        onChange={(rate) => simulator.store.setState({ playbackRate: rate })}
      />
      <ChoiceGroup
        title="GPS signal"
        valuesByLabel={ACCURACIES_M}
        value={accuracyM}
        onChange={(value) => locationStore.setState({ accuracyM: value })}
      />
      <ChoiceGroup
        title="Location permission"
        valuesByLabel={SCENARIOS}
        value={scenario}
        onChange={changeScenario}
      />
    </>
  );
}
