import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type RunReference =
  { source: 'local'; runId: string } | { source: 'public'; remoteId: string };

export type TabParamList = {
  Runs: undefined;
  Stats: undefined;
  Record: undefined;
  Spots: undefined;
  Friends: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RunDetail: { runId: string };
  ShareRun: { runId: string };
  DaySummary: { runIds: string[] };
  ComparePicker: { base: RunReference };
  Compare: { base: RunReference; other: RunReference };
  GpxImport: undefined;
  Spot: { spotId: string };
  PublicRun: { remoteId: string };
  RiderSearch: undefined;
  /** Without `remoteId`, the report is about the rider. */
  Report: { riderUid: string; riderName: string; remoteId?: string };
  Settings: undefined;
  SignIn: undefined;
  MyUploads: undefined;
  BlockedRiders: undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
