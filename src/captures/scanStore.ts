import { MAX_DOCKET_PAGE_COUNT } from "@utebook/domain/limits";
import { Mutex } from "async-mutex";
import { z } from "zod";

import { type ImageEdits, type ImageFile, NO_EDITS } from "../device/images";
import type { DeviceServices } from "../device/services";
import { captureEntity } from "../entities/captures";
import { shiftEntity } from "../entities/shift";
import type { Session } from "../session/session";
import { Observable } from "../storage/observable";
import { ValueStore } from "../storage/valueStore";
import { findOpenShift } from "../timesheets/openShift";
import { queueCapture } from "./queueCapture";

const pageSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
  rotationDegrees: z.number(),
  crop: z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() }),
});

const scanSchema = z.object({
  /** Becomes the capture's id. */
  id: z.string(),
  jobId: z.string().nullable(),
  isPaidByWorker: z.boolean(),
  pages: z.array(pageSchema).max(MAX_DOCKET_PAGE_COUNT),
});

type StoredScan = z.infer<typeof scanSchema>;
export type ScanPage = z.infer<typeof pageSchema> & ImageFile;
export type Scan = Omit<StoredScan, "pages"> & { pages: ScanPage[] };
export type DocketOptions = Pick<Scan, "jobId" | "isPaidByWorker">;

const STORE_NAME = "scan";
const SCAN_KEY = "docket";

function getPagePath(pageId: string): string {
  return `${STORE_NAME}/${pageId}.jpg`;
}

/** The unfinished docket. Each change is stored, and photos keep their full size until it is sent. */
export class ScanStore {
  /** Null until `loadScan` resolves. */
  readonly scan = new Observable<Scan | null>(null);
  private readonly mutex = new Mutex();
  private readonly values: ValueStore<StoredScan>;

  constructor(
    private readonly session: Pick<Session, "namespace" | "records" | "attachments">,
    private readonly services: Pick<
      DeviceServices,
      "clock" | "random" | "imageEditor" | "logError"
    >,
  ) {
    this.values = new ValueStore({
      storage: session.namespace.storage,
      name: STORE_NAME,
      schema: scanSchema,
    });
  }

  /** Waits for any `sendScan` in progress. */
  loadScan(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.scan.setValue((await this.readUnfinishedScan()) ?? this.createScan());
    });
  }

  /** Replaces the page at `pageIndex`, or appends one when `pageIndex` is the page count. */
  async savePage(pageIndex: number, photo: ImageFile): Promise<void> {
    const id = this.services.random.createUuid();
    await this.session.namespace.files.importFile(photo.uri, getPagePath(id));
    const uri = await this.findPageUri(id);
    if (uri === null) {
      throw new Error(`${getPagePath(id)} is missing after importFile`);
    }
    const page = { id, uri, width: photo.width, height: photo.height, ...NO_EDITS };
    await this.updateScan(({ pages }) => ({
      pages: [...pages.slice(0, pageIndex), page, ...pages.slice(pageIndex + 1)],
    }));
  }

  editPage(pageId: string, getEdits: (page: ScanPage) => ImageEdits): Promise<void> {
    return this.updateScan(({ pages }) => ({
      pages: pages.map((page) => (page.id === pageId ? { ...page, ...getEdits(page) } : page)),
    }));
  }

  async deletePage(pageId: string): Promise<void> {
    await this.updateScan(({ pages }) => ({ pages: pages.filter((page) => page.id !== pageId) }));
    await this.session.namespace.files.deleteFile(getPagePath(pageId));
  }

  setOptions(options: Partial<DocketOptions>): Promise<void> {
    return this.updateScan(() => options);
  }

  sendScan(): Promise<void> {
    const { clock, imageEditor, logError } = this.services;
    return this.mutex.runExclusive(async () => {
      const { pages, ...values } = this.getScan();
      const fileUris: string[] = [];
      for (const { uri, rotationDegrees, crop } of pages) {
        fileUris.push((await imageEditor.exportJpeg(uri, { rotationDegrees, crop })).uri);
      }
      await queueCapture(
        this.session,
        { ...values, kind: "docket", capturedAt: clock.getCurrentTime() },
        fileUris,
      );
      await this.deleteStoredScan().catch(logError);
    });
  }

  discardScan(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.deleteStoredScan();
      this.scan.setValue(this.createScan());
    });
  }

  private async readUnfinishedScan(): Promise<Scan | null> {
    const stored = await this.values.readValue(SCAN_KEY);
    // The app can be killed after a scan is queued and before it is deleted.
    if (!stored || this.session.records.findRecord(captureEntity, stored.id)) {
      return null;
    }
    const pages: ScanPage[] = [];
    for (const page of stored.pages) {
      const uri = await this.findPageUri(page.id);
      if (uri !== null) {
        pages.push({ ...page, uri });
      }
    }
    return pages.length > 0 ? { ...stored, pages } : null;
  }

  private async deleteStoredScan(): Promise<void> {
    await this.values.removeValues([SCAN_KEY]);
    await this.session.namespace.files.deleteDirectory(STORE_NAME);
  }

  private createScan(): Scan {
    const jobId = findOpenShift(this.session.records.listRecords(shiftEntity))?.jobId ?? null;
    return { id: this.services.random.createUuid(), jobId, isPaidByWorker: false, pages: [] };
  }

  private getScan(): Scan {
    const scan = this.scan.getValue();
    if (!scan) {
      throw new Error("ScanStore requires loadScan first");
    }
    return scan;
  }

  private findPageUri(pageId: string): Promise<string | null> {
    return this.session.namespace.files.getUri(getPagePath(pageId));
  }

  private updateScan(getChanges: (scan: Scan) => Partial<Scan>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const scan = { ...this.getScan(), ...getChanges(this.getScan()) };
      await this.values.writeValues([[SCAN_KEY, scanSchema.parse(scan)]]);
      this.scan.setValue(scan);
    });
  }
}
