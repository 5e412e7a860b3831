import type { components, operations } from './schema';

type Schemas = components['schemas'];
type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type City = Schemas['City'];
export type CodeDelivery = Schemas['CodeDelivery'];
export type CourseSummary = Schemas['CourseSummary'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type FeedbackRequest = Schemas['FeedbackRequest'];
export type Leaderboard = Schemas['Leaderboard'];
export type LeaderboardEntry = Schemas['LeaderboardEntry'];
export type LeaderboardMetric = Schemas['LeaderboardMetric'];
export type LiveClientMessage = Schemas['LiveClientMessage'];
export type LiveServerMessage = Schemas['LiveServerMessage'];
export type Profile = Schemas['Profile'];
export type PublicRun = Schemas['PublicRun'];
export type PublicRunDetail = Schemas['RunDetail'];
export type ReportReason = Schemas['ReportReason'];
export type ReportRequest = Schemas['ReportRequest'];
export type Rider = Schemas['Rider'];
export type SignInResult = Schemas['SignInResult'];
export type SpotDetail = Schemas['SpotDetail'];
export type SpotListItem = Schemas['SpotListItem'];
export type SpotScope = Schemas['SpotScope'];
export type TrackFile = Schemas['TrackFile'];
export type Upload = Schemas['Upload'];

export type RunUpload = Omit<Schemas['RunUploadForm'], 'track'> & { track: TrackFile };

export type PageQuery = QueryOf<'getFeed'>;
export type SpotQuery = QueryOf<'listSpots'>;
export type LeaderboardQuery = QueryOf<'getLeaderboard'>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}
