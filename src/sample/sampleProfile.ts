import { getAccountLastDigits } from "@utebook/domain/bankAccount";
import {
  SAMPLE_BANK_ACCOUNT,
  SAMPLE_CONTACT,
  SAMPLE_SUPER_FUND,
  SAMPLE_TFN,
} from "@utebook/domain/sampleProfile";
import { getTfnLastDigits } from "@utebook/domain/tfn";

import type { RecordChange } from "../api/types";
import {
  bankAccountEntity,
  contactDetailsEntity,
  superFundEntity,
  taxDetailsEntity,
} from "../entities/profile";
import { createSampleChange, SAMPLE_WORKER_ID, type SamplePull } from "./sampleSource";

export function pullSampleProfile({ now, previousPullAt }: SamplePull): RecordChange[] {
  if (previousPullAt) {
    return [];
  }
  const record = { id: SAMPLE_WORKER_ID, updatedAt: now.toISOString() };
  const { accountNumber, ...account } = SAMPLE_BANK_ACCOUNT;
  return [
    createSampleChange(contactDetailsEntity, { ...record, ...SAMPLE_CONTACT }),
    createSampleChange(bankAccountEntity, {
      ...record,
      ...account,
      numberId: "sample-account-number",
      lastDigits: getAccountLastDigits(accountNumber),
    }),
    createSampleChange(taxDetailsEntity, {
      ...record,
      numberId: "sample-tfn",
      lastDigits: getTfnLastDigits(SAMPLE_TFN),
    }),
    createSampleChange(superFundEntity, { ...record, ...SAMPLE_SUPER_FUND }),
  ];
}
