/** One periodic task, which the system runs at times of its own choice. */
export interface BackgroundTask {
  /** Must be called while the entry module loads: a background launch renders nothing. */
  define(handler: () => Promise<void>): void;
  schedule(): Promise<void>;
}
