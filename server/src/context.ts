import type { KeyObject } from "node:crypto";
import { EventEmitter } from "node:events";
import { mkdirSync } from "node:fs";
import path from "node:path";

import type { LocalDate } from "@utebook/domain/localDate";
import type { FastifyBaseLogger } from "fastify";

import { BackupActivity, createDatabaseProcess } from "./backups/activity";
import { ImportActivity } from "./catalogue/importActivity";
import type { Config } from "./config";
import { type Database, openDatabase } from "./database/database";
import { createLogger } from "./logger";
import { type Certificate, loadCertificate } from "./office/certificate";
import { loadEncryptionKey } from "./profile/encryption";

export const DATABASE_FILE_NAME = "utebook.sqlite";

/** Listeners run synchronously, inside the transaction that emits the event. */
export interface OfficeEvents {
  /** The owner completed first-run set-up. */
  officeSetUp: [];
  /** A restored backup takes effect once the server reopens. */
  restoreStaged: [];
  /** A capture joined the extraction queue. */
  captureSent: [];
  /** A price file joined the import queue. */
  importQueued: [];
  jobMerged: [{ sourceJobId: string; targetJobId: string }];
  /** A shift of this worker and day was added, changed or deleted, or its job changed. */
  workDayChanged: [{ workerId: string; workDate: LocalDate }];
}

/** The dependencies of every route and service. */
export interface OfficeContext {
  config: Config;
  database: Database;
  certificate: Certificate;
  /** Encrypts tax file numbers and account numbers in the database. */
  encryptionKey: KeyObject;
  backupActivity: BackupActivity;
  importActivity: ImportActivity;
  events: EventEmitter<OfficeEvents>;
  logger: FastifyBaseLogger;
  /** Returns the current instant in ISO 8601 format. */
  getCurrentTime: () => string;
}

export async function createContext(config: Config): Promise<OfficeContext> {
  mkdirSync(config.dataDirectory, { recursive: true, mode: 0o700 });
  return {
    config,
    database: openDatabase(path.join(config.dataDirectory, DATABASE_FILE_NAME)),
    certificate: await loadCertificate(config.dataDirectory),
    encryptionKey: await loadEncryptionKey(config.dataDirectory),
    backupActivity: new BackupActivity(createDatabaseProcess()),
    importActivity: new ImportActivity(),
    events: new EventEmitter<OfficeEvents>(),
    logger: createLogger("warn"),
    getCurrentTime: () => new Date().toISOString(),
  };
}
