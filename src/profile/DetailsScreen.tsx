import type { ComponentType, ReactNode } from "react";

import { useDiscardCount } from "../session/useDiscardCount";
import type { EntityDefinition } from "../sync/entityDefinition";
import { useDetails } from "./useDetails";

interface DetailsScreenProps {
  entity: EntityDefinition;
  Form: ComponentType;
}

/** Remounts `Form` with the office's values when the worker discards a rejected edit. */
export function DetailsScreen({ entity, Form }: DetailsScreenProps): ReactNode {
  const discardCount = useDiscardCount(useDetails(entity));
  return <Form key={discardCount} />;
}
