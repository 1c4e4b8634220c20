import { Mutex } from "async-mutex";

/** The in-memory state of backups. A failure is kept here because a full disk could not store it. */
export class BackupActivity {
  /** Held during a backup, a restore and a change of location. */
  readonly mutex = new Mutex();
  /** Aborts when the server closes. */
  readonly stopController = new AbortController();
  lastFailure: { failedAt: string; message: string } | null = null;
}
