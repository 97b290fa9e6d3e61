import type { ServiceDependencies } from '@/types/dependencies';

import { WithingsError } from './withingsError';

export async function requireOnline({ network }: ServiceDependencies): Promise<void> {
  if (!(await network.isOnline())) throw new WithingsError('offline');
}
