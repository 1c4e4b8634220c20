import { compareStrings } from "@utebook/domain/collections";

import type { Job } from "../entities/job";

/** Drops case, accents and punctuation, so that `j1042` finds J-1042 and `cafe` finds Café. */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[^\p{L}\p{N}\s]/gu, "")
    .toLowerCase();
}

/** Pads numbers, so that Unit 2 sorts before Unit 10. */
function getSortKey(job: Job): string {
  return job.customerName.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}

/** Returns the open jobs that match every word of `query`, by customer, with non-billable jobs last. */
export function searchOpenJobs<TJob extends Job>(jobs: readonly TJob[], query: string): TJob[] {
  const words = normalizeText(query).split(/\s+/);
  return jobs
    .filter((job) => job.status === "open")
    .filter((job) => {
      const jobText = normalizeText(`${job.number} ${job.customerName} ${job.siteSuburb}`);
      return words.every((word) => jobText.includes(word));
    })
    .sort(
      (left, right) =>
        Number(right.isBillable) - Number(left.isBillable) ||
        compareStrings(getSortKey(left), getSortKey(right)),
    );
}
