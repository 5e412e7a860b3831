import type { Run, RunSummary, TrackPoint } from '../../domain/run';
import type { RunReference } from '../../navigation/routes';

/** A local or public run, with what the picker and the comparison need of it. */
export interface ComparedRun
  extends
    RunSummary,
    Pick<
      Run,
      'id' | 'remoteId' | 'name' | 'spotName' | 'startedAt' | 'utcOffsetMinutes' | 'thumbnail'
    > {
  /** Null for the rider's own runs. */
  riderName: string | null;
  points: readonly TrackPoint[];
}

export interface RunPair {
  base: ComparedRun;
  other: ComparedRun;
}

/** One text for each run of a pair. */
export type PairLabels = Record<keyof RunPair, string>;

/** A list in the picker. */
export interface RunListProps {
  base: ComparedRun;
  onSelect: (other: RunReference) => void;
}
