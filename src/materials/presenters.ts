import type { RecordPresenter } from "../session/recordPresenter";

export const MATERIAL_PRESENTERS: RecordPresenter[] = [];
