import type { ComponentProps, MouseEvent, ReactNode } from "react";

interface ButtonRootProps extends ComponentProps<"button"> {
  "data-loading"?: boolean;
}

/** `preventDefault` also cancels the submission that Enter in a form's field requests. */
function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

/** The element of every `Button`. While loading it uses `aria-disabled`, which keeps its focus. */
export function ButtonRoot({
  type = "button",
  disabled,
  onClick,
  ...buttonProps
}: ButtonRootProps): ReactNode {
  const isLoading = buttonProps["data-loading"];
  return (
    <button
      {...buttonProps}
      type={type}
      disabled={disabled && !isLoading}
      aria-disabled={isLoading}
      onClick={isLoading ? ignoreClick : onClick}
    />
  );
}
