import { execFileSync } from "node:child_process";
import path from "node:path";

import type { TestProject } from "vitest/node";
import which from "which";

import { createTemporaryDirectory, deleteDirectory } from "../../temporaryDirectory";

declare module "vitest" {
  export interface ProvidedContext {
    outputDirectory: string;
    jarPath: string;
  }
}

const SOURCE_PATHS = [
  "modules/pinned-https/android/src/main/java/au/com/utebook/pinnedhttps/client",
  "test/native/pinnedHttps/ClientMain.kt",
];

/** Compiles the Android module's TLS client for the JVM, and returns the teardown function. */
export default async function compileKotlinClient(project: TestProject) {
  if (!which.sync("kotlinc", { nothrow: true })) {
    throw new Error("kotlinc is not on PATH. These tests need Kotlin 2 and a JDK.");
  }
  const outputDirectory = await createTemporaryDirectory();
  const jarPath = path.join(outputDirectory, "client.jar");
  execFileSync("kotlinc", [...SOURCE_PATHS, "-Werror", "-include-runtime", "-d", jarPath]);
  project.provide("outputDirectory", outputDirectory);
  project.provide("jarPath", jarPath);
  return () => deleteDirectory(outputDirectory);
}
