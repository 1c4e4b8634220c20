import { Navigate, type RouteObject } from "react-router";

import { FEATURES } from "../features";
import { SessionLayout } from "../session/SessionLayout";
import { NotFoundPage } from "../ui/NotFoundPage";
import { CrashPage } from "./CrashPage";
import { SessionGuard } from "./SessionGuard";
import { SIDEBAR_ITEMS } from "./sidebarItems";

const [homeItem] = SIDEBAR_ITEMS;

export const ROUTES: RouteObject[] = [
  {
    Component: SessionGuard,
    errorElement: (
      <SessionLayout>
        <CrashPage />
      </SessionLayout>
    ),
    children: [
      { index: true, element: homeItem && <Navigate to={homeItem.path} replace /> },
      { ErrorBoundary: CrashPage, children: FEATURES.flatMap((feature) => feature.routes) },
      { path: "*", Component: NotFoundPage },
    ],
  },
];
