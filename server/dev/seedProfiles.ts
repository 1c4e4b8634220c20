import { randomUUID } from "node:crypto";

import { LEAVE_TYPES } from "@utebook/domain/leave";
import { STANDARD_DAY_CENTIHOURS } from "@utebook/domain/leaveDays";
import { getLocalDate } from "@utebook/domain/localDate";
import { SAMPLE_WORKER } from "@utebook/domain/sampleBusiness";
import {
  createSampleLeaveRequests,
  SAMPLE_BANK_ACCOUNT,
  SAMPLE_CONTACT,
  SAMPLE_LEAVE_CENTIHOURS,
  SAMPLE_SUPER_FUND,
  SAMPLE_TFN,
} from "@utebook/domain/sampleProfile";

import type { OfficeContext } from "../src/context";
import { runInTransaction } from "../src/database/database";
import { WORKER_SOURCE } from "../src/history/service";
import { setBalances } from "../src/leave/balances";
import { decideLeaveRequest } from "../src/leave/decideRequest";
import { receiveLeaveRequest } from "../src/leave/receiveRequest";
import { LEAVE_REQUEST_ENTITY_KEY } from "../src/leave/requestStore";
import { bankAccountGroup, saveOfficeBankAccount } from "../src/profile/bankAccount";
import { contactDetailsGroup } from "../src/profile/contactDetails";
import { saveDetails } from "../src/profile/detailGroup";
import { superFundGroup } from "../src/profile/superFund";
import { taxDetailsGroup } from "../src/profile/taxDetails";
import { publishEdit } from "../src/sync/recordVersions";
import { listWorkers } from "../src/workers/service";
import { getWorkerId } from "./seededIds";

function seedDetails(context: OfficeContext, workerId: string): void {
  saveDetails(context, contactDetailsGroup, { workerId, payload: SAMPLE_CONTACT });
  saveDetails(context, superFundGroup, { workerId, payload: SAMPLE_SUPER_FUND });
  saveDetails(context, taxDetailsGroup, {
    workerId,
    payload: { tfn: SAMPLE_TFN, numberId: randomUUID() },
  });
  saveOfficeBankAccount(context, workerId, SAMPLE_BANK_ACCOUNT);
}

function seedChangedBankAccount(context: OfficeContext, workerId: string): void {
  const account = { accountName: "J Tran", bsb: "083004", accountNumber: "00451290" };
  saveOfficeBankAccount(context, workerId, account);
  const payload = { ...account, bsb: "733100", accountNumber: "60417723", numberId: randomUUID() };
  saveDetails(context, bankAccountGroup, { workerId, payload, source: WORKER_SOURCE });
}

function seedLeaveRequests(context: OfficeContext, workerId: string): void {
  for (const { reply, ...request } of createSampleLeaveRequests(
    new Date(context.getCurrentTime()),
  )) {
    const entityId = randomUUID();
    receiveLeaveRequest(context, { entityId, workerId }, request);
    publishEdit(context.database, {
      entity: LEAVE_REQUEST_ENTITY_KEY,
      entityId,
      ownerWorkerId: workerId,
    });
    if (request.status === "approved") {
      decideLeaveRequest(context, entityId, { status: "approved", reply });
    }
  }
}

function seedLeaveBalances(context: OfficeContext, sampleWorkerId: string): void {
  const balances = listWorkers(context.database).flatMap(({ id: workerId }, workerIndex) => {
    const takenDayCount = workerId === sampleWorkerId ? 0 : 2 * workerIndex + 1;
    return LEAVE_TYPES.map((type) => ({
      workerId,
      type,
      centihours: SAMPLE_LEAVE_CENTIHOURS[type] - takenDayCount * STANDARD_DAY_CENTIHOURS,
    }));
  });
  setBalances(context, { asOf: getLocalDate(new Date(context.getCurrentTime())), balances });
}

export function seedProfiles(context: OfficeContext): void {
  const workerId = getWorkerId(context, SAMPLE_WORKER.displayName);
  runInTransaction(context.database, () => {
    seedDetails(context, workerId);
    seedChangedBankAccount(context, getWorkerId(context, "Jo Tran"));
    seedLeaveRequests(context, workerId);
    seedLeaveBalances(context, workerId);
  });
}
