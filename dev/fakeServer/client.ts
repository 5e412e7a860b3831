import * as accounts from './accounts';
import { findCity } from './cities';
import { getLeaderboard } from './leaderboards';
import { connectLive } from './live';
import { buildProfile } from './responses';
import * as riders from './riders';
import * as runs from './runs';
import { getSpot, listSpots } from './spots';
import { requireFound, slicePage, validateText, type FakeRider, type FakeState } from './state';
import type { Api } from '../../src/api/api';
import { authorizeRequest, type Credentials } from '../../src/api/credentials';
import { TEXT_LIMITS } from '../../src/domain/limits';

/** Stands for the network between a call and its handler. */
export type RequestDispatcher = <Result>(
  callName: keyof Api,
  handleRequest: () => Result,
) => Promise<Result>;

export function createFakeClient(
  state: FakeState,
  credentials: Credentials,
  sendRequest: RequestDispatcher,
): Api {
  function sendWithToken<Result>(
    callName: keyof Api,
    handleRequest: (viewer: FakeRider, token: string) => Result,
  ): Promise<Result> {
    return authorizeRequest(credentials, (token) =>
      sendRequest(callName, () => handleRequest(accounts.authenticateToken(state, token), token)),
    );
  }

  return {
    requestCode: (email) => sendRequest('requestCode', () => accounts.requestCode(state, email)),
    verifyCode: (email, code) =>
      sendRequest('verifyCode', () => accounts.verifyCode(state, email, code)),
    signOut: () => sendWithToken('signOut', (_, token) => void state.uidsByToken.delete(token)),
    getProfile: () => sendWithToken('getProfile', buildProfile),
    updateProfile: (displayName) =>
      sendWithToken('updateProfile', (viewer) => {
        viewer.displayName = validateText('displayName', displayName, TEXT_LIMITS.displayName);
        return buildProfile(viewer);
      }),
    deleteAccount: () =>
      sendWithToken('deleteAccount', (viewer) => accounts.deleteAccount(state, viewer)),

    searchRiders: (text, page) =>
      sendWithToken('searchRiders', (viewer) =>
        slicePage(riders.searchRiders(state, viewer, text), page),
      ),
    listFollowedRiders: (page) =>
      sendWithToken('listFollowedRiders', (viewer) =>
        slicePage(riders.listRidersByUid(state, viewer, viewer.followedUids), page),
      ),
    followRider: (uid) =>
      sendWithToken('followRider', (viewer) => riders.followRider(state, viewer, uid)),
    unfollowRider: (uid) =>
      sendWithToken('unfollowRider', (viewer) => void viewer.followedUids.delete(uid)),
    listBlockedRiders: (page) =>
      sendWithToken('listBlockedRiders', (viewer) =>
        slicePage(riders.listRidersByUid(state, viewer, viewer.blockedUids), page),
      ),
    blockRider: (uid) =>
      sendWithToken('blockRider', (viewer) => riders.blockRider(state, viewer, uid)),
    unblockRider: (uid) =>
      sendWithToken('unblockRider', (viewer) => void viewer.blockedUids.delete(uid)),

    uploadRun: (upload) =>
      sendWithToken('uploadRun', (viewer) => runs.uploadRun(state, viewer, upload)),
    getRun: (id) => sendWithToken('getRun', (viewer) => runs.getRun(state, viewer, id)),
    getTrack: (id) =>
      sendWithToken('getTrack', (viewer) => runs.getVisibleRun(state, viewer, id).track),
    deleteRun: (id) => sendWithToken('deleteRun', (viewer) => runs.deleteRun(state, viewer, id)),
    listUploads: (page) =>
      sendWithToken('listUploads', (viewer) => slicePage(runs.listUploads(state, viewer), page)),
    deleteUpload: (clientRunId) =>
      sendWithToken('deleteUpload', (viewer) => runs.deleteUpload(state, viewer, clientRunId)),
    getFeed: (page) =>
      sendWithToken('getFeed', (viewer) => slicePage(runs.listFeed(state, viewer), page)),

    listSpots: (query) =>
      sendWithToken('listSpots', () => slicePage(listSpots(state, query), query)),
    getSpot: (id) => sendWithToken('getSpot', (viewer) => getSpot(state, viewer, id)),
    getLeaderboard: (id, query) =>
      sendWithToken('getLeaderboard', (viewer) => getLeaderboard(state, viewer, id, query)),
    getCity: (coordinate) => sendRequest('getCity', () => findCity(coordinate)),

    sendFeedback: (feedback) =>
      sendRequest('sendFeedback', () => {
        validateText('message', feedback.message, TEXT_LIMITS.feedback);
        state.feedback.push(feedback);
      }),
    sendReport: (report) =>
      sendWithToken('sendReport', () => {
        requireFound(state.riders.get(report.riderUid), 'rider');
        state.reports.push(report);
      }),

    connectLive(listener) {
      const authentication = sendWithToken('connectLive', (viewer) => viewer);
      return connectLive(state, authentication, listener);
    },
  };
}
