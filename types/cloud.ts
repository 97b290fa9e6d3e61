import type { AuthClient } from './account';

export interface CloudServices {
  auth: AuthClient;
}
