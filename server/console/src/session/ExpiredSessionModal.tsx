import { getDefaultZIndex, Modal } from "@mantine/core";
import { type ReactNode, useEffect, useState } from "react";

import classes from "./ExpiredSessionModal.module.css";
import { SignInPage } from "./SignInPage";

/** Covers the page until the owner signs in again. It cannot be dismissed. */
export function ExpiredSessionModal({ businessName }: { businessName: string }): ReactNode {
  const [pageTitle] = useState(document.title);
  useEffect(() => {
    return () => {
      document.title = pageTitle;
    };
  }, [pageTitle]);
  return (
    <Modal.Root
      opened
      fullScreen
      zIndex={getDefaultZIndex("max")}
      portalProps={{ reuseTargetNode: false, className: classes.portal }}
      onClose={() => undefined}
    >
      <Modal.Content aria-label="Sign in" bd={0}>
        <SignInPage businessName={businessName} isSessionExpired />
      </Modal.Content>
    </Modal.Root>
  );
}
