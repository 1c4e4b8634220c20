import { describe, expect, it } from "vitest";

import { buildTestServer, createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";

const SETUP_INPUT = { businessName: "Other", computerName: "Other", password: "another password" };

async function createSignedOutOffice() {
  const office = await createTestOffice();
  await office.requestConsole("DELETE", "/api/session");
  return office;
}

describe("first-run set-up", () => {
  it("is required on an empty database", async () => {
    const office = await buildTestServer();

    const response = await office.requestConsole("GET", "/api/session");

    expect(response.json().status).toBe("setupRequired");
  });

  it("reports a short password on its field", async () => {
    const office = await buildTestServer();

    const response = await office.requestConsole("POST", "/api/setup", {
      ...SETUP_INPUT,
      password: "short",
    });

    expect(response.json().fieldErrors).toEqual({ password: "Use 10 characters or more." });
  });

  it("cannot run twice", async () => {
    const office = await createSignedOutOffice();

    const response = await office.requestConsole("POST", "/api/setup", SETUP_INPUT);

    expect(response.json().code).toBe("alreadySetUp");
  });
});

describe("the owner's session", () => {
  it("is required by the API", async () => {
    const office = await createSignedOutOffice();

    expect((await office.requestConsole("GET", "/api/workers")).statusCode).toBe(401);
  });

  it("starts with the correct password, in a strict HTTP-only cookie", async () => {
    const office = await createSignedOutOffice();

    const response = await office.requestConsole("POST", "/api/session", {
      password: OWNER_PASSWORD,
    });

    expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  });

  it("does not start with an incorrect password", async () => {
    const office = await createSignedOutOffice();

    await office.requestConsole("POST", "/api/session", { password: "incorrect" });

    expect((await office.requestConsole("GET", "/api/session")).json().status).toBe("signedOut");
  });

  it("is rate limited after 10 attempts", async () => {
    const office = await createSignedOutOffice();
    const signIn = (password) => office.requestConsole("POST", "/api/session", { password });
    await Promise.all(Array.from({ length: 10 }, () => signIn("incorrect")));

    expect((await signIn(OWNER_PASSWORD)).statusCode).toBe(429);
  });

  it("expires after 12 hours", async () => {
    const office = await createTestOffice();

    office.setCurrentTime("2027-01-15T18:00:00.000Z");

    expect((await office.requestConsole("GET", "/api/workers")).statusCode).toBe(401);
  });

  it.each([{ host: "example.test" }, { origin: "http://example.test" }])(
    "is refused with the header %o",
    async (headers) => {
      const office = await createTestOffice();

      const response = await office.requestConsole("GET", "/api/workers", undefined, headers);

      expect(response.statusCode).toBe(403);
    },
  );
});
