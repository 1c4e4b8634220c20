import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { ConfirmRestorePage } from "../backups/ConfirmRestorePage";
import { ExpiredSessionModal } from "../session/ExpiredSessionModal";
import { SessionLayout } from "../session/SessionLayout";
import { SetupPage } from "../session/SetupPage";
import { SignInPage } from "../session/SignInPage";
import { QueryBoundary } from "../ui/QueryBoundary";
import { AppLayout } from "./AppLayout";
import { LoadingPage } from "./LoadingPage";
import { useFocusRecovery } from "./useFocusRecovery";

interface SignInGuardProps {
  businessName: string;
  isSignedIn: boolean;
}

/** An expired session covers the page without unmounting it, so its forms keep their values. */
function SignInGuard({ businessName, isSignedIn }: SignInGuardProps): ReactNode {
  const [hasSignedIn, setHasSignedIn] = useState(isSignedIn);
  if (isSignedIn && !hasSignedIn) {
    setHasSignedIn(true);
  }
  if (!hasSignedIn) {
    return <SignInPage businessName={businessName} />;
  }
  return (
    <>
      <AppLayout businessName={businessName} />
      {!isSignedIn && <ExpiredSessionModal businessName={businessName} />}
    </>
  );
}

function renderSession(session: Schemas["Session"]): ReactNode {
  switch (session.status) {
    case "setupRequired":
      return <SetupPage defaultComputerName={session.defaultComputerName} />;
    case "restoreUnconfirmed":
      return <ConfirmRestorePage businessName={session.businessName} />;
    case "signedOut":
    case "signedIn":
      return (
        <SignInGuard
          businessName={session.businessName}
          isSignedIn={session.status === "signedIn"}
        />
      );
  }
}

/** Shows set-up or sign-in at the requested URL, so that signing in resumes on the same page. */
export function SessionGuard(): ReactNode {
  const sessionQuery = api.useQuery("get", "/api/session");
  useFocusRecovery();
  if (!sessionQuery.isFetched) {
    return <LoadingPage />;
  }
  return sessionQuery.data ? (
    renderSession(sessionQuery.data)
  ) : (
    <SessionLayout>
      <QueryBoundary query={sessionQuery}>{renderSession}</QueryBoundary>
    </SessionLayout>
  );
}
