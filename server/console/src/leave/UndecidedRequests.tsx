import { CheckIcon } from "@phosphor-icons/react";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { DecisionModal, type DraftDecision } from "./DecisionModal";
import { RequestCard } from "./RequestCard";

export function UndecidedRequests(): ReactNode {
  const requestsQuery = api.useQuery("get", "/api/leave/requests/undecided");
  // Held here, so that the modal stays open to report a withdrawal that removes the card.
  const [decision, setDecision] = useState<DraftDecision | null>(null);
  return (
    <Section title="To decide">
      <QueryBoundary query={requestsQuery}>
        {(requests) =>
          requests.length === 0 ? (
            <RowGroup label="To decide">
              <Row
                icon={CheckIcon}
                title="Nothing to decide"
                subtitle="Workers ask for time off or a cash-out from the Me tab on their phones."
              />
            </RowGroup>
          ) : (
            requests.map((request) => (
              <RequestCard key={request.id} request={request} onDecide={setDecision} />
            ))
          )
        }
      </QueryBoundary>
      {decision && <DecisionModal {...decision} onClose={() => setDecision(null)} />}
    </Section>
  );
}
