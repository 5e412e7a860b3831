import type {
  City,
  CodeDelivery,
  FeedbackRequest,
  Leaderboard,
  LeaderboardQuery,
  LiveServerMessage,
  Page,
  PageQuery,
  Profile,
  PublicRun,
  PublicRunDetail,
  ReportRequest,
  Rider,
  RunUpload,
  SignInResult,
  SpotDetail,
  SpotListItem,
  SpotQuery,
  TrackFile,
  Upload,
} from './types';
import type { Coordinate } from '../domain/geo';

export interface LiveListener {
  onMessage(message: LiveServerMessage): void;
  /** Called once when the connection fails or is lost, and never after `close`. */
  onClose(): void;
}

export interface LiveConnection {
  /** Replaces the watched spots. May be called before the connection is open. */
  subscribe(spotIds: string[]): void;
  close(): void;
}

/** The server's calls. A refused, unreachable or timed-out call rejects with an `ApiError`. */
export interface Api {
  requestCode(email: string): Promise<CodeDelivery>;
  verifyCode(email: string, code: string): Promise<SignInResult>;
  signOut(): Promise<void>;
  getProfile(): Promise<Profile>;
  updateProfile(displayName: string): Promise<Profile>;
  deleteAccount(): Promise<void>;

  searchRiders(text: string, page?: PageQuery): Promise<Page<Rider>>;
  listFollowedRiders(page?: PageQuery): Promise<Page<Rider>>;
  followRider(uid: string): Promise<void>;
  unfollowRider(uid: string): Promise<void>;
  listBlockedRiders(page?: PageQuery): Promise<Page<Rider>>;
  blockRider(uid: string): Promise<void>;
  unblockRider(uid: string): Promise<void>;

  /** Idempotent on the account and `clientRunId`. */
  uploadRun(upload: RunUpload): Promise<PublicRunDetail>;
  getRun(remoteId: string): Promise<PublicRunDetail>;
  getTrack(remoteId: string): Promise<TrackFile>;
  deleteRun(remoteId: string): Promise<void>;
  listUploads(page?: PageQuery): Promise<Page<Upload>>;
  /** Deletes the account's public copy of a local run. Succeeds when there is none. */
  deleteUpload(clientRunId: string): Promise<void>;
  getFeed(page?: PageQuery): Promise<Page<PublicRun>>;

  /** Sends `lat` and `lng` rounded to 2 decimals. */
  listSpots(query: SpotQuery): Promise<Page<SpotListItem>>;
  getSpot(spotId: string): Promise<SpotDetail>;
  getLeaderboard(spotId: string, query: LeaderboardQuery): Promise<Leaderboard>;
  /** Sends `coordinate` rounded to 2 decimals. */
  getCity(coordinate: Coordinate): Promise<City>;

  sendFeedback(feedback: FeedbackRequest): Promise<void>;
  sendReport(report: ReportRequest): Promise<void>;

  /** Opens and authenticates one connection. The caller reconnects. */
  connectLive(listener: LiveListener): LiveConnection;
}
