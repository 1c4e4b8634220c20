import { EMPTY_CONTACT } from "@utebook/domain/contactRules";
import { SAMPLE_CARD } from "@utebook/domain/sampleDocuments";
import { describe, expect, it } from "vitest";

import { createCaptureItem } from "../../test/captures";
import { createEditItem, createItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";

async function createOfficeWithContact() {
  const { office, phone } = await createPairedOffice();
  const captureItem = createCaptureItem({ kind: "card" });
  const item = { ...createItem("cardContact", SAMPLE_CARD), entityId: captureItem.entityId };
  await phone.pushItems(captureItem, item);

  async function searchContacts(text = "") {
    const response = await office.requestConsole(
      "GET",
      `/api/contacts?text=${encodeURIComponent(text)}`,
    );
    return response.json().contacts;
  }

  return { office, phone, item, searchContacts, contactPath: `/api/contacts/${item.entityId}` };
}

describe("contacts", () => {
  it.each([
    ["westgate PRIYA", 1],
    ["0491570110", 1],
    ["0491 570 110", 1],
    ["%", 0],
  ])("a search for '%s' finds %i", async (text, expectedCount) => {
    const { searchContacts } = await createOfficeWithContact();

    expect(await searchContacts(text)).toHaveLength(expectedCount);
  });

  it.each([
    [{ phones: ["+61 491 570 110"] }, true],
    [{ email: "Priya@Westgate.example" }, true],
    [{ name: "priya raman", company: "Westgate Builders" }, true],
    [{ company: "Westgate Builders", phones: ["(03) 5550 0174"] }, false],
  ])("%o is a duplicate: %s", async (fields, expected) => {
    const { phone, searchContacts } = await createOfficeWithContact();

    await phone.pushItems(createItem("cardContact", { ...EMPTY_CONTACT, name: "Alex", ...fields }));

    expect((await searchContacts()).map((contact) => contact.duplicate !== null)).toEqual([
      expected,
      expected,
    ]);
  });

  it("names an invalid phone number's field", async () => {
    const { office, contactPath } = await createOfficeWithContact();

    const response = await office.requestConsole("PUT", contactPath, {
      ...SAMPLE_CARD,
      phones: ["", "n/a"],
    });

    expect(response.json().fieldErrors).toEqual({
      "phones.1": "Enter a number like 0491 570 156.",
    });
  });

  it("keeps the office's edit when the phone's was concurrent", async () => {
    const { office, phone, item, contactPath } = await createOfficeWithContact();
    await office.requestConsole("PUT", contactPath, { ...SAMPLE_CARD, role: "Director" });

    const [result] = await phone.pushItems(createEditItem(item, { role: "Foreman" }));

    expect(result).toMatchObject({
      rejection: { reason: "conflict" },
      change: { record: { role: "Director" } },
    });
  });

  it("removes a deleted contact and its card from the phone", async () => {
    const { office, phone, contactPath } = await createOfficeWithContact();

    await office.requestConsole("DELETE", contactPath);

    expect([await phone.pullRecords("cardContact"), await phone.pullRecords("capture")]).toEqual([
      [null],
      [null],
    ]);
  });
});
