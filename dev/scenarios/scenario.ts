import type { AppDependencies } from '@/types/dependencies';

import type { FakeHealthStore } from '../standIns/healthStore';

export interface DevDependencies extends AppDependencies {
  healthStore: FakeHealthStore;
}

/** Runs before the app starts. It may seed data and replace any field of `dependencies`. */
export type Scenario = (dependencies: DevDependencies) => Promise<unknown>;
