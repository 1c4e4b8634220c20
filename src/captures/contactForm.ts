import { type ContactFields, findContactIssues } from "@utebook/domain/contactRules";
import { z } from "zod";

const textSchema = z.string().trim();

// react-hook-form's field arrays hold objects, so each phone number is wrapped in one.
export const contactFormSchema = z
  .object({
    name: textSchema,
    company: textSchema,
    role: textSchema,
    phones: z.array(z.object({ number: textSchema })),
    email: textSchema,
  })
  .superRefine((values, context) => {
    const phones = values.phones.map(({ number }) => number);
    for (const { path, message } of findContactIssues({ ...values, phones })) {
      context.addIssue({
        code: "custom",
        message,
        path: path[0] === "phones" ? [...path, "number"] : path,
      });
    }
  });

export type ContactFormValues = z.infer<typeof contactFormSchema>;

export function toFormValues({
  name,
  company,
  role,
  phones,
  email,
}: ContactFields): ContactFormValues {
  const numbers = phones.length > 0 ? phones : [""];
  return { name, company, role, email, phones: numbers.map((number) => ({ number })) };
}

export function toContactFields(values: ContactFormValues): ContactFields {
  return {
    ...values,
    phones: values.phones.map(({ number }) => number).filter((number) => number !== ""),
  };
}
