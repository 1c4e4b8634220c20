import { useSearchParams } from "react-router";
import { z } from "zod/mini";

const filterSchema = z.object({
  view: z.catch(z.enum(["ready", "issued"]), "ready"),
  text: z.catch(z.string(), ""),
  page: z.catch(z.pipe(z.coerce.number(), z.int().check(z.positive())), 1),
});

export type InvoiceFilter = z.infer<typeof filterSchema>;

/** Keeps the filter in the URL. A change that names no page returns to the first. */
export function useInvoiceFilter(): [InvoiceFilter, (changes: Partial<InvoiceFilter>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = filterSchema.parse(Object.fromEntries(searchParams));

  function updateFilter({ page = 1, ...changes }: Partial<InvoiceFilter>): void {
    setSearchParams(
      { ...filter, ...changes, page: String(page) },
      { replace: true, flushSync: true },
    );
  }

  return [filter, updateFilter];
}
