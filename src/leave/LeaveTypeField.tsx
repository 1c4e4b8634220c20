import { LEAVE_TYPE_LABELS, LEAVE_TYPES, type LeaveType } from "@utebook/domain/leave";
import type { ReactNode } from "react";

import { SelectField } from "../ui/SelectField";

const TYPE_OPTIONS = LEAVE_TYPES.map((type) => ({ label: LEAVE_TYPE_LABELS[type], value: type }));

interface LeaveTypeFieldProps {
  value: LeaveType;
  onChange: (type: LeaveType) => void;
}

export function LeaveTypeField(props: LeaveTypeFieldProps): ReactNode {
  return <SelectField label="Leave type" options={TYPE_OPTIONS} {...props} />;
}
