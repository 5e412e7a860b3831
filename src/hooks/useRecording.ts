import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { RecordingSnapshot } from '../store/recordingStore';

/** Select as little as possible: the snapshot changes on every fix. */
export function useRecording<Value>(selectValue: (snapshot: RecordingSnapshot) => Value): Value {
  return useStore(useServices().recording.store, selectValue);
}
