import { describe, expect, it } from "vitest";

import {
  addExtraLine,
  createInvoicingOffice,
  requestInvoice,
  updateSettings,
  voidInvoice,
} from "../../test/testInvoices";
import { createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

describe("settings", () => {
  it("removes separators and keeps leading zeros", async () => {
    const office = await createTestOffice();

    await updateSettings(office, {
      abn: "11 223 491 505",
      bsb: "063-000",
      accountNumber: "0012 3456",
    });

    expect((await office.requestConsole("GET", "/api/settings")).json()).toMatchObject({
      abn: "11223491505",
      bsb: "063000",
      accountNumber: "00123456",
    });
  });

  it("names each invalid field", async () => {
    const office = await createTestOffice();

    const response = await updateSettings(office, {
      abn: "11223493504",
      email: "x",
      bsb: "63000",
      markupBasisPoints: -1,
    });

    expect(Object.keys(response.json().fieldErrors)).toEqual([
      "abn",
      "email",
      "bsb",
      "markupBasisPoints",
    ]);
  });

  it("refuses a BSB without an account number", async () => {
    const office = await createTestOffice();

    const response = await updateSettings(office, { bsb: "063000" });

    expect(response.json().fieldErrors).toHaveProperty("accountNumber");
  });

  it("refuses the number of a void invoice as the next number", async () => {
    const { office, job } = await createInvoicingOffice();
    await addExtraLine(office, job.id);
    await voidInvoice(office, (await requestInvoice(office, job.id)).json().id);

    const response = await updateSettings(office, { nextInvoiceNumber: 1001 });

    expect(response.json().message).toBe("Invoice 1001 already exists. Enter 1002 or higher.");
  });

  it("sends the computer's new name to phones", async () => {
    const { office, phone } = await createPairedOffice();

    await updateSettings(office, { computerName: "Back office" });

    expect((await phone.pullChanges()).computerName).toBe("Back office");
  });
});

describe("changing the password", () => {
  const NEW_PASSWORD = "a different password";

  function changePassword(office, currentPassword = OWNER_PASSWORD) {
    return office.requestConsole("PUT", "/api/password", {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });
  }

  function signInOtherBrowser(office, password) {
    return office.consoleApp.inject({ method: "POST", url: "/api/session", payload: { password } });
  }

  it("requires the current password", async () => {
    const office = await createTestOffice();

    const response = await changePassword(office, "not the password");

    expect(response.json().fieldErrors).toEqual({ currentPassword: "That password isn’t right." });
  });

  it("replaces the password that signs in", async () => {
    const office = await createTestOffice();

    await changePassword(office);

    expect((await signInOtherBrowser(office, OWNER_PASSWORD)).statusCode).toBe(400);
    expect((await signInOtherBrowser(office, NEW_PASSWORD)).statusCode).toBe(204);
  });

  it("ends every session but the caller's", async () => {
    const office = await createTestOffice();
    const [{ name, value }] = (await signInOtherBrowser(office, OWNER_PASSWORD)).cookies;

    await changePassword(office);

    const otherResponse = await office.consoleApp.inject({
      url: "/api/settings",
      cookies: { [name]: value },
    });
    expect(otherResponse.statusCode).toBe(401);
    expect((await office.requestConsole("GET", "/api/settings")).statusCode).toBe(200);
  });
});
