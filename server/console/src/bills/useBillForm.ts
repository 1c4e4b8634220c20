import { useForm, type UseFormReturnType } from "@mantine/form";
import { useDidUpdate } from "@mantine/hooks";
import { isValidAbn } from "@utebook/domain/abn";
import { removeSeparators } from "@utebook/domain/bankAccount";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { type BillFormValues, createBillFormValues } from "./billFormValues";

/**
 * Returns a draft's form. A field that the owner has not edited follows the stored bill, which the
 * worker can still change, and the values last approved for an ABN that the owner types.
 */
export function useBillForm(bill: Schemas["Bill"]): UseFormReturnType<BillFormValues> {
  const form = useForm({ initialValues: createBillFormValues(bill) });
  const abn = removeSeparators(form.values.abn);
  const hasNewAbn = abn !== bill.abn && isValidAbn(abn);
  const supplierQuery = api.useQuery(
    "get",
    "/api/bill-suppliers/{abn}",
    { params: { path: { abn } } },
    { enabled: hasNewAbn },
  );
  const supplier = hasNewAbn ? supplierQuery.data?.supplier : null;

  useDidUpdate(() => {
    const latestValues = createBillFormValues({ ...bill, ...supplier });
    const uneditedValues = Object.fromEntries(
      Object.entries(latestValues).filter(([name]) => !form.isDirty(name)),
    );
    form.setInitialValues({ ...form.getInitialValues(), ...uneditedValues });
    form.setValues(uneditedValues);
  }, [bill, supplier]);

  return form;
}
