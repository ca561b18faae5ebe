export interface CrashReporter {
  /** Never throws: a report that cannot be sent is dropped. */
  recordError(error: Error): void;
}
