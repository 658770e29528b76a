import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

/** The `{ code, title, invitedBy }` that someone opened before signing in, kept in case the app restarts on the way. */
export const useHeldInvite = create(
  persist(() => ({ invite: null }), { name: 'held-invite', storage: createJSONStorage(() => storage) }),
);

export const holdInvite = (invite) => useHeldInvite.setState({ invite });

export const releaseInvite = () => holdInvite(null);
