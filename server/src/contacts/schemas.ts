import { findContactIssues } from "@utebook/domain/contactRules";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { instantSchema } from "../http/schemas";

const textSchema = z.string().trim();

export const contactFieldsSchema = z.object({
  name: textSchema,
  company: textSchema,
  role: textSchema,
  phones: z.array(textSchema),
  email: textSchema,
});

export const contactInputSchema = contactFieldsSchema.superRefine((fields, context) => {
  for (const issue of findContactIssues(fields)) {
    context.addIssue({ code: "custom", ...issue });
  }
});

export const cardContactSchema = z
  .object({
    id: z.string().describe("The id of the card’s capture."),
    ...contactFieldsSchema.shape,
  })
  .meta({ id: "CardContact" });

export type CardContact = z.infer<typeof cardContactSchema>;

const contactSchema = z
  .object({
    ...cardContactSchema.shape,
    addedByName: z.string(),
    addedAt: instantSchema,
    photoUrl: z.string().nullable(),
    duplicate: cardContactSchema.nullable(),
  })
  .meta({ id: "Contact" });

export type Contact = z.infer<typeof contactSchema>;

export const contactSearchResultSchema = z.object({
  contacts: z.array(contactSchema),
  ...pageInfoSchema.shape,
});

export type ContactSearchResult = z.infer<typeof contactSearchResultSchema>;
