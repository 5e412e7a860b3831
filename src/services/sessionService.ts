import type { PlatformServices } from './platformServices';
import type { Credentials } from '../api/credentials';
import {
  createSessionState,
  createSessionStore,
  type Account,
  type SessionStore,
} from '../store/sessionStore';

const ACCOUNT_KEY = 'account';

export interface SessionService extends Credentials {
  store: SessionStore;
  getUid(): string | null;
  /** Reads the stored session, without the network. Later calls do nothing. Never rejects. */
  restoreSession(): Promise<void>;
  startSession(token: string, account: Account): Promise<void>;
  /** Does nothing unless `account` is the one that is signed in. */
  updateAccount(account: Account): Promise<void>;
  /** Signs out on this phone at once. Never rejects. */
  endSession(): Promise<void>;
}

interface Dependencies extends Pick<PlatformServices, 'tokenStore' | 'flags' | 'crashReporter'> {
  /** Called when the session ends without the rider's request. */
  onSessionExpired(): void;
}

export function createSessionService({
  tokenStore,
  flags,
  crashReporter,
  onSessionExpired,
}: Dependencies): SessionService {
  const store = createSessionStore();
  /** Null while signed out, and while signed in until the keychain has been read. */
  let cachedToken: string | null = null;

  function getUid(): string | null {
    return store.getState().account?.uid ?? null;
  }

  function writeAccount({ uid, email, displayName }: Account): Promise<void> {
    const account = { uid, email, displayName };
    store.setState(createSessionState(account));
    return flags.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(crashReporter.reportError);
  }

  async function endSession(): Promise<void> {
    cachedToken = null;
    store.setState(createSessionState(null));
    await Promise.all([flags.removeItem(ACCOUNT_KEY), tokenStore.deleteToken()]).catch(
      crashReporter.reportError,
    );
  }

  function expireSession(): void {
    void endSession();
    onSessionExpired();
  }

  async function readAccount(): Promise<Account | null> {
    try {
      return JSON.parse((await flags.getItem(ACCOUNT_KEY)) ?? 'null');
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  return {
    store,
    getUid,
    endSession,

    async restoreSession() {
      const account = await readAccount();
      if (store.getState().status === 'restoring') store.setState(createSessionState(account));
    },

    async startSession(token, account) {
      // A kill between these writes must not pair the previous account with the new token.
      await flags.removeItem(ACCOUNT_KEY);
      await tokenStore.writeToken(token);
      cachedToken = token;
      await writeAccount(account);
    },

    async updateAccount(account) {
      if (account.uid === getUid()) await writeAccount(account);
    },

    async getToken() {
      const uid = getUid();
      if (uid === null || cachedToken !== null) return cachedToken;

      // A keychain error fails this call alone: the session stays, and the next call reads again.
      const storedToken = await tokenStore.readToken();
      if (uid !== getUid()) return null;
      cachedToken ??= storedToken;
      if (cachedToken === null) expireSession();
      return cachedToken;
    },

    invalidateToken(token) {
      if (token === cachedToken) expireSession();
    },
  };
}
