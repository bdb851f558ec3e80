import type { SessionState } from '@/services/session/sessionStore';

export const SIGN_IN_PATH = '/sign-in';
export const DASHBOARD_PATH = '/dashboard';
export const MY_SURVEYS_PATH = '/my-surveys';
export const DASHBOARD_REFUSED_PATH = '/dashboard-refused';

function getFirstSegment(path: string): string {
  return `/${path.replace(/^\/+/, '').split(/[/?]/)[0]}`;
}

function getNextParameter(path: string): string | null {
  return new URLSearchParams(path.split('?')[1]).get('next');
}

/** Returns the in-app path to show when a user in `sessionState` opens `path`. */
export function resolvePath(path: string, sessionState: SessionState): string {
  const firstSegment = getFirstSegment(path);

  if (sessionState.status !== 'active') {
    // After a voluntary sign-out, the next user may be someone else.
    if (firstSegment === '/' || sessionState.status === 'signedOut') {
      return SIGN_IN_PATH;
    }
    return firstSegment === SIGN_IN_PATH
      ? path
      : `${SIGN_IN_PATH}?next=${encodeURIComponent(path)}`;
  }

  const isAdmin = sessionState.session.user.role === 'admin';
  switch (firstSegment) {
    case SIGN_IN_PATH:
      return resolvePath(getNextParameter(path) ?? '/', sessionState);
    case '/':
    case DASHBOARD_REFUSED_PATH:
      return isAdmin ? DASHBOARD_PATH : MY_SURVEYS_PATH;
    case DASHBOARD_PATH:
      return isAdmin ? path : DASHBOARD_REFUSED_PATH;
    case MY_SURVEYS_PATH:
      return isAdmin ? DASHBOARD_PATH : path;
    default:
      return path;
  }
}
