import type { RecordPresenter } from "../session/recordPresenter";
import { DETAIL_GROUPS } from "./detailGroups";

export const PROFILE_PRESENTERS: RecordPresenter[] = DETAIL_GROUPS.map((group) => ({
  entity: group.entity,
  summarizeRecord: (record) => ({
    icon: group.icon,
    title: group.title,
    subtitle: group.summarizeValues(record),
    details: group.describeValues(record),
    href: group.href,
  }),
}));
