import type { ServiceDependencies } from '@/types/dependencies';

import { getHealthStatus, type HealthStatus } from './healthAccess';
import { getSourceLink } from './sourceLinks';

export interface SourceStatus {
  health: HealthStatus;
  canConnectWithings: boolean;
  /** An expired Withings link counts, because it has a prompt of its own. */
  hasLinkedSource: boolean;
}

export async function getSourceStatus(dependencies: ServiceDependencies): Promise<SourceStatus> {
  const health = await getHealthStatus(dependencies);
  const withingsLink = await getSourceLink(dependencies, 'withings');
  const isHealthLinked = health.access === 'granted' || health.access === 'unknown';
  const isWithingsLinked = withingsLink !== null && withingsLink.status !== 'revoked';
  return {
    health,
    canConnectWithings: dependencies.cloud !== null && !isWithingsLinked,
    hasLinkedSource: isHealthLinked || isWithingsLinked,
  };
}
