import type { Api } from './api';
import { authorizeRequest, type Credentials } from './credentials';
import { connectLiveSocket } from './liveSocket';
import { createRequestSender, type Operation } from './requestSender';
import { roundDegrees } from './roundDegrees';
import { createUploadForm } from './uploadForm';
import type { PlatformServices } from '../services/platformServices';

export function createHttpApi(
  { apiUrl, transport }: Pick<PlatformServices, 'apiUrl' | 'transport'>,
  credentials: Credentials,
): Api {
  const liveUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const sendRequest = createRequestSender(apiUrl, transport);

  function sendWithToken<Data>(operation: Operation<Data>): Promise<Data> {
    return authorizeRequest(credentials, (token) => sendRequest(operation, token));
  }

  return {
    requestCode: (email) => sendRequest((client) => client.POST('/auth/code', { body: { email } })),
    verifyCode: (email, code) =>
      sendRequest((client) => client.POST('/auth/verify', { body: { email, code } })),
    signOut: () => sendWithToken((client) => client.POST('/auth/sign-out')),
    getProfile: () => sendWithToken((client) => client.GET('/profile')),
    updateProfile: (displayName) =>
      sendWithToken((client) => client.PUT('/profile', { body: { displayName } })),
    deleteAccount: () => sendWithToken((client) => client.DELETE('/account')),

    searchRiders: (q, page) =>
      sendWithToken((client) => client.GET('/profiles', { params: { query: { q, ...page } } })),
    listFollowedRiders: (query) =>
      sendWithToken((client) => client.GET('/follows', { params: { query } })),
    followRider: (uid) =>
      sendWithToken((client) => client.POST('/follows/{uid}', { params: { path: { uid } } })),
    unfollowRider: (uid) =>
      sendWithToken((client) => client.DELETE('/follows/{uid}', { params: { path: { uid } } })),
    listBlockedRiders: (query) =>
      sendWithToken((client) => client.GET('/blocks', { params: { query } })),
    blockRider: (uid) =>
      sendWithToken((client) => client.POST('/blocks/{uid}', { params: { path: { uid } } })),
    unblockRider: (uid) =>
      sendWithToken((client) => client.DELETE('/blocks/{uid}', { params: { path: { uid } } })),

    uploadRun: (upload) =>
      sendWithToken((client) =>
        client.POST('/runs', {
          body: { ...upload, track: JSON.stringify(upload.track) },
          bodySerializer: createUploadForm,
        }),
      ),
    getRun: (id) =>
      sendWithToken((client) => client.GET('/runs/{id}', { params: { path: { id } } })),
    getTrack: (id) =>
      sendWithToken((client) => client.GET('/runs/{id}/track', { params: { path: { id } } })),
    deleteRun: (id) =>
      sendWithToken((client) => client.DELETE('/runs/{id}', { params: { path: { id } } })),
    listUploads: (query) =>
      sendWithToken((client) => client.GET('/uploads', { params: { query } })),
    deleteUpload: (clientRunId) =>
      sendWithToken((client) =>
        client.DELETE('/uploads/{clientRunId}', { params: { path: { clientRunId } } }),
      ),
    getFeed: (query) => sendWithToken((client) => client.GET('/feed', { params: { query } })),

    listSpots({ lat, lng, ...filters }) {
      const query = { ...filters, lat: lat && roundDegrees(lat), lng: lng && roundDegrees(lng) };
      return sendWithToken((client) => client.GET('/spots', { params: { query } }));
    },
    getSpot: (id) =>
      sendWithToken((client) => client.GET('/spots/{id}', { params: { path: { id } } })),
    getLeaderboard: (id, query) =>
      sendWithToken((client) =>
        client.GET('/spots/{id}/leaderboard', { params: { path: { id }, query } }),
      ),
    getCity({ lat, lng }) {
      const query = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
      return sendRequest((client) => client.GET('/geo/city', { params: { query } }));
    },

    sendFeedback: (body) => sendRequest((client) => client.POST('/feedback', { body })),
    sendReport: (body) => sendWithToken((client) => client.POST('/reports', { body })),

    connectLive: (listener) =>
      connectLiveSocket(transport.openWebSocket(liveUrl), credentials, listener),
  };
}
