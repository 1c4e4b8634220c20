import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { createTextSchema } from "../ui/textSchema";
import { parseTypedQuantity } from "./typedQuantity";

const lineFormSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(
    1,
    "Say what it is, so that the office can price it.",
  ),
  qty: z
    .string()
    .transform((text) => parseTypedQuantity(text))
    .pipe(z.number()),
});

export type LineFormValues = z.input<typeof lineFormSchema>;
export type LineFormOutput = z.output<typeof lineFormSchema>;
export type LineForm = UseFormReturn<LineFormValues, unknown, LineFormOutput>;

export function useLineForm(defaultValues: LineFormValues): LineForm {
  return useForm({ resolver: zodResolver(lineFormSchema), defaultValues, mode: "onTouched" });
}
