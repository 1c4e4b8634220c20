import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  plugins: [react()],
  // The bundle is served over loopback, where code splitting saves no time.
  build: { chunkSizeWarningLimit: 2_000 },
});
