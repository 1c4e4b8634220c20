import { Box, Button, Group } from "@mantine/core";
import {
  ArrowClockwiseIcon,
  DownloadSimpleIcon,
  FilesIcon,
  MagnifyingGlassMinusIcon,
  MagnifyingGlassPlusIcon,
} from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";
import { type ReactNode, useState } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";
import classes from "./BillDocument.module.css";

const TOOL_PROPS = { variant: "inverse", size: "sm", px: "sm" } as const;
const TOOL_ICON_PROPS = { size: 16, weight: "bold" } as const;

export function BillDocument({
  bill,
  height = "calc(100vh - 8.5rem)",
}: {
  bill: Schemas["Bill"];
  height?: string;
}): ReactNode {
  const [isZoomed, setIsZoomed] = useState(false);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  return (
    <Box className={classes.frame} h={height} mih="22rem">
      <Group px={4} py="sm" justify="center" gap={6}>
        {bill.pageUrls.length > 1 && (
          <StatusChip
            tone="neutral"
            icon={FilesIcon}
            label={formatCount(bill.pageUrls.length, "page")}
          />
        )}
        <Button
          {...TOOL_PROPS}
          leftSection={
            isZoomed ? (
              <MagnifyingGlassMinusIcon {...TOOL_ICON_PROPS} />
            ) : (
              <MagnifyingGlassPlusIcon {...TOOL_ICON_PROPS} />
            )
          }
          onClick={() => setIsZoomed(!isZoomed)}
        >
          {isZoomed ? "Zoom out" : "Zoom in"}
        </Button>
        <Button
          {...TOOL_PROPS}
          leftSection={<ArrowClockwiseIcon {...TOOL_ICON_PROPS} />}
          onClick={() => setQuarterTurnCount(quarterTurnCount + 1)}
        >
          Rotate
        </Button>
        {bill.pdfUrl !== null && (
          <Button
            {...TOOL_PROPS}
            component="a"
            href={bill.pdfUrl}
            download
            leftSection={<DownloadSimpleIcon {...TOOL_ICON_PROPS} />}
          >
            PDF
          </Button>
        )}
      </Group>
      <div
        role="group"
        aria-label={`Docket from ${bill.workerName}`}
        tabIndex={0}
        className={classes.pages}
      >
        {bill.pageUrls.map((url, pageIndex) => (
          <Box
            key={url}
            component="img"
            src={url}
            alt={`Page ${pageIndex + 1}`}
            className={classes.page}
            mod={{ zoomed: isZoomed, sideways: quarterTurnCount % 2 === 1 }}
            style={{ rotate: `${quarterTurnCount * 90}deg` }}
          />
        ))}
      </div>
    </Box>
  );
}
