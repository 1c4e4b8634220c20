import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import { useSelectedDate } from "../timesheets/useSelectedDate";
import { PageHeader } from "../ui/PageHeader";
import { ExportList } from "./ExportList";
import { NextExport } from "./NextExport";
import { PayrollNamesModal } from "./PayrollNamesModal";

export function PayrollExportPage(): ReactNode {
  const [date] = useSelectedDate();
  const [page, setPage] = useState(1);
  const [isEditingNames, namesModal] = useDisclosure();
  const { data: settings } = api.useQuery("get", "/api/payroll/settings");
  return (
    <>
      <PageHeader
        parentPath={`/timesheets?date=${date}`}
        title="Payroll export"
        subtitle="Approved hours and leave. Each hour goes into one export only."
      >
        <Button variant="default" disabled={!settings} onClick={namesModal.open}>
          Payroll names
        </Button>
      </PageHeader>
      <NextExport weekEndDate={date} onCreated={() => setPage(1)} />
      <ExportList page={page} onPageChange={setPage} />
      {isEditingNames && settings && (
        <PayrollNamesModal settings={settings} onClose={namesModal.close} />
      )}
    </>
  );
}
