import { AUTH_RETURN_PATH } from '@/lib/platform/authBrowser';

/**
 * Android also delivers the auth browser's return URL as a deep link. It names no route, so the
 * router stays on the current screen.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(AUTH_RETURN_PATH) ? null : path;
}
