import type { AuthClient } from './account';
import type { DocumentStore } from './backup';
import type { WithingsApi } from './withings';

export interface CloudServices {
  auth: AuthClient;
  documents: DocumentStore;
  withings: WithingsApi;
}
