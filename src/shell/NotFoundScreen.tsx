import { Redirect } from "expo-router";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
