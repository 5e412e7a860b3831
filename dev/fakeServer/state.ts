import type { LiveListener } from '../../src/api/api';
import { ApiError } from '../../src/api/apiError';
import type {
  FeedbackRequest,
  Page,
  PageQuery,
  ReportRequest,
  TrackFile,
  Upload,
} from '../../src/api/types';
import { isWithinLimit, type TextLimit } from '../../src/domain/limits';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export interface FakeRider {
  uid: string;
  email: string;
  displayName: string | null;
  createdAt: string;
  followedUids: Set<string>;
  blockedUids: Set<string>;
}

export interface FakeRun extends Omit<Upload, 'ownerUid' | 'ownerName'> {
  owner: FakeRider;
  track: TrackFile;
}

export interface FakeCourse {
  id: string;
  timesSByRemoteId: Map<string, number>;
}

export interface FakeSubscriber {
  rider: FakeRider;
  spotIds: string[];
  listener: LiveListener;
}

export interface FakeState {
  riders: Map<string, FakeRider>;
  runs: Map<string, FakeRun>;
  courses: Map<string, FakeCourse>;
  uidsByToken: Map<string, string>;
  emailsWithCode: Set<string>;
  subscribers: Set<FakeSubscriber>;
  feedback: FeedbackRequest[];
  reports: ReportRequest[];
}

export function createFakeState(): FakeState {
  return {
    riders: new Map(),
    runs: new Map(),
    courses: new Map(),
    uidsByToken: new Map(),
    emailsWithCode: new Set(),
    subscribers: new Set(),
    feedback: [],
    reports: [],
  };
}

export function requireFound<Value>(value: Value | undefined, resourceName: string): Value {
  if (value !== undefined) return value;
  throw new ApiError('not_found', `This ${resourceName} is no longer available.`);
}

export function validateText(field: string, text: string, limit: TextLimit): string {
  if (isWithinLimit(text, limit)) return text.trim();
  throw new ApiError('invalid_request', `Invalid ${field}: ${limit.min}-${limit.max} characters`);
}

export function slicePage<Item>(items: Item[], query: PageQuery = {}): Page<Item> {
  const { offset = 0, limit = DEFAULT_PAGE_SIZE } = query;
  if (limit > MAX_PAGE_SIZE) throw new ApiError('invalid_request', `Invalid limit: ${limit}`);
  const endOffset = offset + limit;
  return {
    items: items.slice(offset, endOffset),
    nextOffset: endOffset < items.length ? endOffset : null,
  };
}

export function normalizeName(name: string): string {
  return name.normalize('NFKD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function isVisibleTo(viewer: FakeRider, rider: FakeRider): boolean {
  return !viewer.blockedUids.has(rider.uid) && !rider.blockedUids.has(viewer.uid);
}

export function filterRuns(state: FakeState, predicate: (run: FakeRun) => boolean): FakeRun[] {
  return [...state.runs.values()].filter(predicate);
}
