import type { ReactNode } from "react";

import { TabHeader } from "../ui/Header";
import { Screen, type ScreenProps } from "../ui/Screen";
import { SessionBanner } from "./SessionBanner";
import { SyncButton } from "./SyncButton";

interface TabScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  /** A compact button before the sync icon. */
  headerAction?: ReactNode;
}

/** The frame of every tab: its title, the sync icon and the session's banner. */
export function TabScreen({ title, headerAction, ...screenProps }: TabScreenProps): ReactNode {
  const header = (
    <>
      <TabHeader title={title}>
        {headerAction}
        <SyncButton />
      </TabHeader>
      <SessionBanner />
    </>
  );
  return <Screen header={header} {...screenProps} />;
}
