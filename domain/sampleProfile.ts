import type { LeaveKind, LeaveType } from "./leave";
import { getProposedCentihours } from "./leaveDays";
import { addDays, getLocalDate, getWeekStartDate, type LocalDate, MONDAY } from "./localDate";
import type { BankAccountFields, ContactDetailFields, SuperFundFields } from "./personalDetails";

// The sample worker's invented details. The phone number is one that the ACMA reserves for fiction.
export const SAMPLE_CONTACT: ContactDetailFields = {
  phone: "0491570006",
  addressLine1: "14 Mason Street",
  addressLine2: "",
  suburb: "Newport",
  state: "VIC",
  postcode: "3015",
};

export const SAMPLE_BANK_ACCOUNT: BankAccountFields = {
  accountName: "S Carter",
  bsb: "063000",
  accountNumber: "12345678",
};

export const SAMPLE_TFN = "123456782";

export const SAMPLE_SUPER_FUND: SuperFundFields = {
  superUsi: "ABC0100AU",
  superMemberNo: "7704410",
};

export const SAMPLE_LEAVE_CENTIHOURS: Record<LeaveType, number> = {
  annual: 18_640,
  personal: 5_320,
  longService: 9_880,
};

interface SampleLeaveRequest {
  kind: LeaveKind;
  type: LeaveType;
  fromDate: LocalDate;
  toDate: LocalDate;
  centihours: number;
  note: string;
  status: "sent" | "approved";
  reply: string;
  requestedAt: string;
}

/** Returns an undecided week of annual leave ten weeks ahead, and an approved day in the past. */
export function createSampleLeaveRequests(now: Date): SampleLeaveRequest[] {
  const monday = getWeekStartDate(getLocalDate(now), MONDAY);

  function createPeriod(
    dayOffset: number,
    dayCount: number,
  ): Pick<SampleLeaveRequest, "kind" | "fromDate" | "toDate" | "centihours"> {
    const fromDate = addDays(monday, dayOffset);
    const toDate = addDays(fromDate, dayCount - 1);
    return {
      kind: "timeOff",
      fromDate,
      toDate,
      centihours: getProposedCentihours(fromDate, toDate),
    };
  }

  function getRequestTime(dayOffset: number): string {
    return new Date(`${addDays(monday, dayOffset)}T06:40:00`).toISOString();
  }

  return [
    {
      ...createPeriod(70, 5),
      type: "annual",
      note: "Camping at Wilsons Prom with the kids.",
      status: "sent",
      reply: "",
      requestedAt: getRequestTime(-3),
    },
    {
      ...createPeriod(-33, 1),
      type: "personal",
      note: "Crook with the flu.",
      status: "approved",
      reply: "Get well soon.",
      requestedAt: getRequestTime(-33),
    },
  ];
}
