import { CATALOGUE_RECORD_ID } from "@utebook/domain/catalogueShards";
import { addQuantity, MAX_QUANTITY } from "@utebook/domain/quantity";
import { Mutex } from "async-mutex";

import type { DeviceServices } from "../device/services";
import { jobEntity } from "../entities/job";
import { catalogueEntity, type MaterialLine, materialLineEntity } from "../entities/materials";
import { workerEntity } from "../entities/worker";
import type { Session } from "../session/session";
import { canEditLine, listJobLines } from "./materialLines";
import {
  type CatalogueItem,
  compareUnitPrices,
  getProductKey,
  type Product,
  toCatalogueItems,
} from "./products";

export interface AddedLine {
  lineId: string;
  /** True when the job already had the line. */
  isIncrement: boolean;
  /** Every supplier's item with the line's barcode, cheapest first. */
  offers: CatalogueItem[];
}

type NewLine = Product & Pick<MaterialLine, "id" | "qty" | "photoId">;

/** Adds products to one job. Adding one again increments the quantity of the worker's draft line. */
export class JobMaterials {
  private readonly mutex = new Mutex();

  constructor(
    private readonly session: Pick<Session, "catalogue" | "records" | "workerId">,
    private readonly services: Pick<DeviceServices, "clock" | "random">,
    private readonly jobId: string,
  ) {}

  /** Adds the cheapest item with a normalised `barcode`. Returns null when it is unknown. */
  addBarcode(barcode: string): Promise<AddedLine | null> {
    return this.mutex.runExclusive(async () => {
      const offers = await this.listOffers(barcode);
      const [cheapestOffer] = offers;
      const draftLine = this.listDraftLines().find(
        (line) => line.barcode?.toLowerCase() === barcode.toLowerCase(),
      );
      if (draftLine) {
        return { lineId: await this.incrementQuantity(draftLine), isIncrement: true, offers };
      }
      return cheapestOffer
        ? { lineId: await this.createLine(cheapestOffer), isIncrement: false, offers }
        : null;
    });
  }

  addItem(item: CatalogueItem): Promise<AddedLine> {
    return this.mutex.runExclusive(async () => {
      const offers = item.barcode === null ? [] : await this.listOffers(item.barcode);
      const draftLine = this.listDraftLines().find(
        (line) => getProductKey(line) === getProductKey(item),
      );
      const lineId = await (draftLine ? this.incrementQuantity(draftLine) : this.createLine(item));
      return { lineId, isIncrement: draftLine !== undefined, offers };
    });
  }

  saveNewLine(line: NewLine): Promise<void> {
    const { records, workerId } = this.session;
    return records.saveRecord(materialLineEntity, {
      ...line,
      jobId: this.jobId,
      addedAt: this.services.clock.getCurrentTime(),
      addedByWorkerId: workerId,
      addedByName: records.findRecord(workerEntity, workerId)?.displayName ?? "",
      isPricedByOffice: false,
      status: "draft",
    });
  }

  private async listOffers(barcode: string): Promise<CatalogueItem[]> {
    const { catalogue, records } = this.session;
    return toCatalogueItems(
      await catalogue.findItems(barcode),
      records.findRecord(catalogueEntity, CATALOGUE_RECORD_ID),
    ).sort(compareUnitPrices);
  }

  private listDraftLines(): MaterialLine[] {
    const { records, workerId } = this.session;
    return listJobLines(
      records.listRecords(materialLineEntity).filter((line) => canEditLine(line, workerId)),
      records.getView(jobEntity).getValue(),
      this.jobId,
    );
  }

  private async createLine(item: CatalogueItem): Promise<string> {
    const id = this.services.random.createUuid();
    await this.saveNewLine({ ...item, id, qty: 1, photoId: null });
    return id;
  }

  private async incrementQuantity({ id }: MaterialLine): Promise<string> {
    await this.session.records.updateRecord(materialLineEntity, id, (line) => ({
      ...line,
      qty: Math.min(addQuantity(line.qty, 1), MAX_QUANTITY),
    }));
    return id;
  }
}
