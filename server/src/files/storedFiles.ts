import { mkdir, rename } from "node:fs/promises";
import path from "node:path";

import type { FastifyReply } from "fastify";

import type { Config } from "../config";
import { flushDirectory } from "./flushDirectory";

/** Holds every photo and document, under names that the server makes from ids. */
export function getFilesDirectory(config: Config): string {
  return path.join(config.dataDirectory, "files");
}

export function getStoredFilePath(config: Config, fileName: string): string {
  return path.join(getFilesDirectory(config), fileName);
}

/** Moves an already flushed file into the store. It resolves once the move is durable. */
export async function storeFile(
  config: Config,
  temporaryPath: string,
  fileName: string,
): Promise<void> {
  await mkdir(getFilesDirectory(config), { recursive: true });
  await rename(temporaryPath, getStoredFilePath(config, fileName));
  await flushDirectory(getFilesDirectory(config));
}

/** Sends a stored file to the console, with the content type of its extension. */
export function sendStoredFile(
  config: Config,
  reply: FastifyReply,
  fileName: string,
): FastifyReply {
  return reply.sendFile(fileName, getFilesDirectory(config));
}
