import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { ConfirmRestorePage } from "../backups/ConfirmRestorePage";
import { SetupPage } from "../session/SetupPage";
import { SignInPage } from "../session/SignInPage";
import { QueryBoundary } from "../ui/QueryBoundary";
import { AppLayout } from "./AppLayout";

function renderSession(session: Schemas["Session"]): ReactNode {
  switch (session.status) {
    case "setupRequired":
      return <SetupPage defaultComputerName={session.defaultComputerName} />;
    case "signedOut":
      return <SignInPage businessName={session.businessName} />;
    case "restoreUnconfirmed":
      return <ConfirmRestorePage businessName={session.businessName} />;
    case "signedIn":
      return <AppLayout businessName={session.businessName} />;
  }
}

/** Shows set-up or sign-in at the requested URL, so that signing in resumes on the same page. */
export function SessionGuard(): ReactNode {
  const query = api.useQuery("get", "/api/session");
  // Once the session has loaded, each page reports a failed refetch itself.
  return query.data ? (
    renderSession(query.data)
  ) : (
    <QueryBoundary query={query}>{renderSession}</QueryBoundary>
  );
}
