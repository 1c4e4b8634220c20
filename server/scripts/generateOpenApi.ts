import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { OpenAPIV3_1 } from "openapi-types";

import { buildServer } from "../src/app";
import { readConfig } from "../src/config";
import { createContext } from "../src/context";
import type { OfficeApp } from "../src/http/configureApp";

async function getDocument(app: OfficeApp): Promise<OpenAPIV3_1.Document> {
  await app.ready();
  return app.swagger() as OpenAPIV3_1.Document;
}

const dataDirectory = await mkdtemp(path.join(tmpdir(), "utebook-openapi-"));
const config = readConfig({ UTEBOOK_DATA_DIRECTORY: dataDirectory, UTEBOOK_HOST: "127.0.0.1" });
const server = await buildServer(await createContext(config));
const phoneDocument = await getDocument(server.phoneApp);
const consoleDocument = await getDocument(server.consoleApp);
await server.close();
await rm(dataDirectory, { recursive: true });

const mergedDocument = {
  openapi: phoneDocument.openapi,
  info: {
    ...phoneDocument.info,
    description:
      "Paths under /api belong to the console and use its session cookie. The others are the phone API, which uses a bearer token over pinned HTTPS.",
  },
  paths: { ...phoneDocument.paths, ...consoleDocument.paths },
  components: {
    schemas: { ...phoneDocument.components?.schemas, ...consoleDocument.components?.schemas },
  },
};
const outputUrl = new URL("../openapi.json", import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(mergedDocument, null, 2)}\n`);
