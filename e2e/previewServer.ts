import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

import { createPreviewProxy } from "../dev/previewProxy";

/** Serves the output of `npm run build:preview` behind the preview's proxy, on a free port. */
export async function startPreviewServer(consoleUrl) {
  const server = createServer(createPreviewProxy(consoleUrl, sirv("dev/dist", { single: true })));
  await once(server.listen(0, "127.0.0.1"), "listening");

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
