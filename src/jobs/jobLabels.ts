import { joinDetails } from "@utebook/domain/textFormats";

import type { Job } from "../entities/job";

/** `J-1042`, or `New job` until the office gives it a number. */
export function formatJobNumber(job: Job): string {
  return job.number || "New job";
}

/** `J-1042`, or the customer's name until the office gives the job a number. */
export function formatShortJobTitle(job: Job): string {
  return job.number || job.customerName;
}

/** `J-1042 · Harbour View Cafe` */
export function formatJobTitle(job: Job): string {
  return job.isBillable ? joinDetails(formatJobNumber(job), job.customerName) : job.customerName;
}

/** `J-1042 · Williamstown` */
export function formatJobSubtitle(job: Job): string {
  return job.isBillable
    ? joinDetails(formatJobNumber(job), job.siteSuburb)
    : "Not billed to a customer";
}
