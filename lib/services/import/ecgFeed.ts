import type { ServiceDependencies } from '@/types/dependencies';
import type { EcgHeader, EcgSamples } from '@/types/healthStore';
import type { Source } from '@/types/recording';

export type ImportTrigger = 'refresh' | 'foreground';

export interface PendingEcg {
  header: EcgHeader;
  loadSamples(): Promise<EcgSamples>;
}

export interface FeedRequest {
  trigger: ImportTrigger;
  /** Includes deleted and purged recordings. */
  knownExternalIds: Set<string>;
  /**
   * Imports one page of unknown recordings and resolves how many of them failed.
   * `remainingCount` is the number that later pages will bring.
   */
  importPage(ecgs: PendingEcg[], remainingCount?: number): Promise<{ failedCount: number }>;
}

/** One source of recordings. `readEcgs` does nothing while that source is not connected. */
export interface EcgFeed {
  source: Source;
  readEcgs(dependencies: ServiceDependencies, request: FeedRequest): Promise<void>;
}
