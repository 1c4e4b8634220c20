import { expect, it } from "vitest";

import { createTestOffice } from "../../test/testOffice";

it("lists the addresses that a worker can type", async () => {
  const office = await createTestOffice();

  const response = await office.requestConsole("GET", "/api/addresses");

  expect(response.json()).toEqual(["127.0.0.1"]);
});
