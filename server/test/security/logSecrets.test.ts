import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";

import { describe, expect, it, onTestFinished } from "vitest";

import { buildConsoleApp } from "../../src/consoleApp";
import { createLogger } from "../../src/logger";
import { buildPhoneApp } from "../../src/phoneApp";
import { createItem } from "../syncItems";
import { OWNER_PASSWORD } from "../testOffice";
import { createPairedOffice, createPhoneClient } from "../testPhone";

const TFN = "123456782";
const ACCOUNT_NUMBER = "482139775";
const DETAILS = { tfn: TFN, accountName: "S Carter", bsb: "063000", accountNumber: ACCOUNT_NUMBER };
const JSON_HEADERS = { "content-type": "application/json" };

/** Serves a paired office through a second pair of apps, which log at the most verbose level. */
async function createLoggedOffice() {
  const { office, worker, phone: pairedPhone } = await createPairedOffice();
  const logLines = [];
  const logger = createLogger("trace", { write: (line) => logLines.push(line) });
  const phoneApp = await buildPhoneApp({ ...office.context, logger });
  const consoleApp = await buildConsoleApp({ ...office.context, logger });
  onTestFinished(() => Promise.all([phoneApp.close(), consoleApp.close()]));
  const phone = createPhoneClient({ phoneApp }, pairedPhone.secret);
  const signIn = { method: "POST", url: "/api/session", payload: { password: OWNER_PASSWORD } };
  const [cookie] = (await consoleApp.inject(signIn)).cookies;

  function requestWorker(method, path, payload) {
    const url = `/api/workers/${worker.id}/${path}`;
    const cookies = { [cookie.name]: cookie.value };
    return consoleApp.inject({ method, url, payload, cookies, headers: JSON_HEADERS });
  }

  /** Sends both numbers from the phone and from the console, then reveals them. */
  async function sendDetails(editBody = (body) => body) {
    for (const entity of ["taxDetails", "bankAccount"]) {
      const item = createItem(entity, { ...DETAILS, numberId: randomUUID() });
      const body = JSON.stringify({ items: [{ ...item, entityId: worker.id }] });
      await phone.request("POST", "/sync", editBody(body), JSON_HEADERS);
    }
    for (const path of ["tax-details", "bank-account"]) {
      await requestWorker("PUT", path, editBody(JSON.stringify(DETAILS)));
    }
    for (const field of ["tfn", "accountNumber"]) {
      await requestWorker("POST", "details/reveal", { field });
    }
  }

  const readLog = () => logLines.join("");

  /** Searches for each secret as text, and as the list of bytes that a logged `Buffer` becomes. */
  function listLoggedSecrets() {
    return [TFN, ACCOUNT_NUMBER, OWNER_PASSWORD, phone.secret, cookie.value].filter((secret) =>
      [secret, Buffer.from(secret).join()].some((encoding) => readLog().includes(encoding)),
    );
  }

  const connection = office.context.database.$client;
  return { connection, consoleApp, sendDetails, readLog, listLoggedSecrets };
}

const CONSTRAINT_FAILURE_SQL = ["worker_tax_details", "worker_bank_accounts"]
  .map(
    (tableName) => `create trigger fail_${tableName} before insert on ${tableName}
      begin select raise(abort, 'failed'); end;`,
  )
  .join("");

// Each test also finds the log entry of its own path, so an empty log cannot pass.
describe("the trace log holds no TFN, account number, password or token", () => {
  it.each([
    ["valid details", (body) => body, '"statusCode":204'],
    ["invalid numbers", (body) => body.replace(/"(\d{9})"/g, '"$1x"'), '"statusCode":400'],
    ["malformed JSON", (body) => body.replace(/"(\d{9})"/g, "x$1"), '"statusCode":400'],
    ["a body over the limit", (body) => body.padEnd(3 * 1024 ** 2), '"statusCode":413'],
  ])("after %s", async (_description, editBody, expectedEntry) => {
    const { sendDetails, readLog, listLoggedSecrets } = await createLoggedOffice();

    await sendDetails(editBody);

    expect(readLog()).toContain(expectedEntry);
    expect(listLoggedSecrets()).toEqual([]);
  });

  it.each([
    ["SQLITE_CONSTRAINT", CONSTRAINT_FAILURE_SQL],
    ["SQLITE_READONLY", "pragma query_only = on"],
  ])("after a write fails with %s", async (expectedCode, faultSql) => {
    const { connection, sendDetails, readLog, listLoggedSecrets } = await createLoggedOffice();
    connection.exec(faultSql);

    await sendDetails();

    expect(readLog()).toContain(expectedCode);
    expect(listLoggedSecrets()).toEqual([]);
  });

  it("after a request whose body is longer than its Content-Length", async () => {
    const { consoleApp, readLog, listLoggedSecrets } = await createLoggedOffice();
    const { hostname, port } = new URL(await consoleApp.listen({ host: "127.0.0.1", port: 0 }));
    const head = `POST /api/session HTTP/1.1\r\nHost: ${hostname}\r\nContent-Length: 1\r\n\r\n`;

    await once(
      connect(port, hostname)
        .end(head + JSON.stringify(DETAILS))
        .resume(),
      "close",
    );

    expect(readLog()).toContain("Parse Error");
    expect(listLoggedSecrets()).toEqual([]);
  });
});
