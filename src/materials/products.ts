import type { PriceListItem, SupplierItem } from "@utebook/domain/catalogueShards";

import type { CatalogueRecord, MaterialLine } from "../entities/materials";

export interface CatalogueItem extends PriceListItem {
  supplierName: string;
}

/** What a material line copies from a catalogue item. A photographed product has no price. */
export type Product = Pick<MaterialLine, keyof CatalogueItem>;

/** Names each item's supplier, and drops the items of a supplier that the office has removed. */
export function toCatalogueItems(
  items: SupplierItem[],
  catalogue: CatalogueRecord | undefined,
): CatalogueItem[] {
  return items.flatMap(({ supplierId, ...item }) => {
    const supplier = catalogue?.suppliers.find(({ id }) => id === supplierId);
    return supplier ? { ...item, supplierName: supplier.name } : [];
  });
}

export function getProductKey({ supplierName, sku, description }: Product): string {
  return [supplierName, sku, description].join("\t");
}

export function compareUnitPrices(left: CatalogueItem, right: CatalogueItem): number {
  return left.unitPriceCents * right.unitsPerPrice - right.unitPriceCents * left.unitsPerPrice;
}
