export const WORKSHOP_JOB_NUMBER = "WORKSHOP";

/** The non-billable jobs that every business starts with. */
export const DEFAULT_JOBS = [
  { number: "TRAVEL", customerName: "Travel", description: "Driving between sites and suppliers" },
  {
    number: WORKSHOP_JOB_NUMBER,
    customerName: "Workshop",
    description: "Loading, stocktake and upkeep",
  },
];
