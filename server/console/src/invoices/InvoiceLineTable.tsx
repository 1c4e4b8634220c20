import { formatLinePrice, formatLineQuantity, type InvoiceLine } from "@utebook/domain/invoice";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";

import classes from "./InvoiceDocument.module.css";

export function InvoiceLineTable({ lines }: { lines: InvoiceLine[] }): ReactNode {
  return (
    <table aria-label="Invoice lines" className={classes.lines}>
      <thead>
        <tr>
          <th>Description</th>
          <th>Quantity</th>
          <th>Price ex GST</th>
          <th>GST</th>
          <th>Amount ex GST</th>
        </tr>
      </thead>
      <tbody>
        {lines.map((line) => (
          <tr key={line.sourceId}>
            <td>{line.description}</td>
            <td>
              <div className={classes.quantity}>{formatLineQuantity(line)}</div>
            </td>
            <td>{formatLinePrice(line)}</td>
            <td>{formatCents(line.gstCents)}</td>
            <td>{formatCents(line.amountCents)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
