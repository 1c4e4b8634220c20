import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { createTemporaryDirectory } from "../../test/testOffice";
import { openDatabase } from "./database";

it("refuses a database from a newer version without changing it", () => {
  const filePath = path.join(createTemporaryDirectory(), "utebook.sqlite");
  const connection = openDatabase(filePath).$client;
  connection.pragma("user_version = 999");
  connection.close();
  const originalBytes = readFileSync(filePath);

  expect(() => openDatabase(filePath)).toThrow("has format version 999");
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

it("asks macOS to flush the drive's cache at each commit", () => {
  const connection = openDatabase(":memory:").$client;
  onTestFinished(() => connection.close());

  expect(connection.pragma("fullfsync", { simple: true })).toBe(1);
});
