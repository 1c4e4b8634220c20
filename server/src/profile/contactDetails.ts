import type { ContactFields } from "@utebook/domain/personalDetails";
import { eq } from "drizzle-orm";

import { defineUpsert } from "../database/statements";
import type { DetailGroup } from "./detailGroup";
import { type ContactDetails, contactDetailsSchema, contactFieldsSchema } from "./schemas";
import { contactDetails } from "./tables";

const upsertContactDetails = defineUpsert(contactDetails, [contactDetails.id]);

export const contactDetailsGroup: DetailGroup<ContactDetails, ContactFields> = {
  name: "contactDetails",
  recordSchema: contactDetailsSchema,
  payloadSchema: contactFieldsSchema,
  findRow: (database, workerId) =>
    database.select().from(contactDetails).where(eq(contactDetails.id, workerId)).get(),
  saveRow: ({ database, getCurrentTime }, workerId, fields) =>
    upsertContactDetails(database, { ...fields, id: workerId, updatedAt: getCurrentTime() }),
};
