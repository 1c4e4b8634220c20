import type { RecordPresenter } from "../session/recordPresenter";

export const PROFILE_PRESENTERS: RecordPresenter[] = [];
