import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { parseQuantity } from "@utebook/domain/quantity";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { createTextSchema } from "../ui/textSchema";

const lineFormSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(
    1,
    "Say what it is, so that the office can price it.",
  ),
  qty: z.string().transform(parseQuantity).pipe(z.number()),
});

export type LineFormValues = z.input<typeof lineFormSchema>;
export type LineFormOutput = z.output<typeof lineFormSchema>;
export type LineForm = UseFormReturn<LineFormValues, unknown, LineFormOutput>;

export function useLineForm(defaultValues: LineFormValues): LineForm {
  return useForm({ resolver: zodResolver(lineFormSchema), defaultValues, mode: "onTouched" });
}
