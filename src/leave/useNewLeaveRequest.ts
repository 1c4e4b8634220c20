import { useServices } from "../device/ServicesContext";
import { useNewRecordId } from "../device/useNewRecordId";
import { type LeaveRequest, leaveRequestEntity, type LocalLeaveRequest } from "../entities/leave";
import { useSession } from "../session/contexts";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { useLeaveRequests } from "./useLeave";

type RequestFields = Pick<
  LeaveRequest,
  "kind" | "type" | "fromDate" | "toDate" | "centihours" | "note"
>;

interface NewLeaveRequest {
  otherRequests: LocalLeaveRequest[];
  /** Saves the request and closes the form. A failed save keeps the form open. */
  sendRequest: (fields: RequestFields) => Promise<void>;
}

export function useNewLeaveRequest(hasChanges: boolean): NewLeaveRequest {
  const { clock } = useServices();
  const { records, workerId } = useSession();
  const runAction = useAction();
  const showToast = useToast();
  const closeScreen = useUnsavedChangesGuard(hasChanges);
  const id = useNewRecordId();

  async function sendRequest(fields: RequestFields): Promise<void> {
    const request: LeaveRequest = {
      ...fields,
      id,
      workerId,
      status: "sent",
      reply: "",
      requestedAt: clock.getCurrentTime(),
      decidedAt: null,
    };
    if (await runAction(() => records.saveRecord(leaveRequestEntity, request))) {
      showToast({ message: "Request saved" });
      closeScreen();
    }
  }

  return { otherRequests: useLeaveRequests().filter((request) => request.id !== id), sendRequest };
}
