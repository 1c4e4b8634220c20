import type { ContactDetailFields } from "@utebook/domain/personalDetails";

import { defineFind, defineUpsert } from "../database/statements";
import type { DetailGroup } from "./detailGroup";
import { type ContactDetails, contactDetailsSchema, contactDetailFieldsSchema } from "./schemas";
import { contactDetails } from "./tables";

const upsertContactDetails = defineUpsert(contactDetails, [contactDetails.id]);

export const contactDetailsGroup: DetailGroup<ContactDetails, ContactDetailFields> = {
  name: "contactDetails",
  recordSchema: contactDetailsSchema,
  payloadSchema: contactDetailFieldsSchema,
  findRow: defineFind(contactDetails, [contactDetails.id]),
  saveRow: ({ database, getCurrentTime }, workerId, fields) =>
    upsertContactDetails(database, { ...fields, id: workerId, updatedAt: getCurrentTime() }),
};
