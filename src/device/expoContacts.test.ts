import { Contact } from "expo-contacts";
import { expect, it, vi } from "vitest";

import { expoContacts } from "./expoContacts";

vi.mock("expo-contacts", () => ({ Contact: { create: vi.fn() } }));

it("creates a contact without an empty email", async () => {
  await expoContacts.addContact({
    name: "Kim van Dyk",
    company: "Bayside Supplies",
    role: "Sales",
    phones: ["0491 570 006"],
    email: "",
  });

  expect(Contact.create).toHaveBeenCalledWith({
    givenName: "Kim",
    familyName: "van Dyk",
    company: "Bayside Supplies",
    jobTitle: "Sales",
    phones: [{ label: "work", number: "0491 570 006" }],
    emails: [],
  });
});
