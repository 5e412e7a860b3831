import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { SessionState } from '../store/sessionStore';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
