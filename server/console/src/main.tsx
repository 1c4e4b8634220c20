import "@mantine/core/styles.layer.css";
import "@mantine/dates/styles.layer.css";
import "@mantine/notifications/styles.layer.css";
import "./ui/global.css";

import { MantineProvider } from "@mantine/core";
import { IconContext } from "@phosphor-icons/react";
import { QueryClientProvider } from "@tanstack/react-query";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";

import { createQueryClient } from "./api/queryClient";
import { ROUTES } from "./shell/routes";
import { ToastArea } from "./shell/ToastArea";
import { PRINT_CSS, resolveCssVariables } from "./ui/colors";
import { ICON_DEFAULTS, THEME } from "./ui/theme";

const rootElement = document.getElementById("root");
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

createRoot(rootElement).render(
  <StrictMode>
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <style media="print">{PRINT_CSS}</style>
      <IconContext value={ICON_DEFAULTS}>
        <QueryClientProvider client={createQueryClient()}>
          <RouterProvider router={createBrowserRouter(ROUTES)} />
        </QueryClientProvider>
        <ToastArea />
      </IconContext>
    </MantineProvider>
  </StrictMode>,
);
