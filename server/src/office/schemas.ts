import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { createTextSchema } from "../http/schemas";

const passwordSchema = z
  .string()
  .min(10, "Use 10 characters or more.")
  .max(200, "Use 200 characters or fewer.");

export const officeNamesSchema = z.object({
  businessName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter your business name."),
  computerName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name for this computer."),
});

export type OfficeNames = z.infer<typeof officeNamesSchema>;

export const setupInputSchema = officeNamesSchema.extend({ password: passwordSchema });

export type SetupInput = z.infer<typeof setupInputSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: z.string(),
  newPassword: passwordSchema,
});

export type PasswordChange = z.infer<typeof passwordChangeSchema>;
