import type { RecordPresenter } from "../session/recordPresenter";

export const VEHICLE_PRESENTERS: RecordPresenter[] = [];
