export type ExportFailureReason = 'cancelled' | 'noRecordings' | 'diskFull';

export class ExportError extends Error {
  readonly reason: ExportFailureReason;

  constructor(reason: ExportFailureReason, cause?: unknown) {
    super(`Export failed: reason=${reason}`, { cause });
    this.reason = reason;
  }
}
