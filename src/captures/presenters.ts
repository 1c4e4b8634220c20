import type { RecordPresenter } from "../session/recordPresenter";

export const CAPTURE_PRESENTERS: RecordPresenter[] = [];
