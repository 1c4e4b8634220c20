import type { RecordPresenter } from "../session/recordPresenter";

export const LEAVE_PRESENTERS: RecordPresenter[] = [];
