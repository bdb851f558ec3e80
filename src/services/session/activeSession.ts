import type { UserProfile } from '@/api';
import type { Client } from '@/api/client';
import type { Unsubscribe } from '@/core/device/sharedAdapters';
import type { RequestFailure } from '@/core/transport/requestFailure';

/** One sign-in's link to the server. Its identity is stable until that session ends. */
export interface SessionConnection {
  client: Client;
  /** For requests that bypass `client`: images, uploads and downloads. */
  authHeaders: Record<string, string>;
  /** Calls `listener` for each live update, and each time the socket reconnects. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
  /** Stores a newer profile, which can change the role. */
  updateUser(user: UserProfile): void;
  /** Ends the session after a 401, and shows the reason on the sign-in screen. */
  expireSession(failure: RequestFailure): void;
  signOut(): Promise<void>;
  /** True from sign-out or expiry onwards, before the signed-in screens unmount. */
  hasEnded(): boolean;
}

export interface ActiveSession {
  user: UserProfile;
  organisation: { id: string; name: string };
  connection: SessionConnection;
}
