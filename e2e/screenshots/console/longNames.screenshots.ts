import { listPageNames, openPage } from "../../console/navigation";
import { pushProvisionalJob } from "../../console/phoneClient";
import { test } from "../../fixtures";
import { captureConsole } from "./capture";

const LONG_NAMES = {
  "Sam Carter": "Alexandria Papadopoulos-Whitfield de la Cruz",
  "Harbour View Cafe": "The Owners Corporation of the Old Williamstown Woollen Mills, Plan 402118",
  "Kororoit Equipment Hire":
    "Kororoit Creek Earthmoving, Scaffolding and Equipment Hire (Victoria) Pty Ltd",
  "Westgate Trade Centre": "WestgateTradeCentreBathroomKitchenAndLaundrySuppliesAustralia",
};

/** Each entry is a picture's name, a sidebar page and a link on it. */
const LINKED_PAGES = [
  ["job", "Jobs", "The Owners Corporation"],
  ["worker", "Workers", "Details of Alexandria"],
  ["log-book", "Vehicles", "Log book for Hilux"],
];

async function substituteLongNames(route) {
  const response = await route.fetch();
  const pattern = new RegExp(Object.keys(LONG_NAMES).join("|"), "g");
  const body = (await response.text()).replace(pattern, (name) => LONG_NAMES[name]);
  await route.fulfill({ response, body });
}

test("very long names", async ({ consolePage: page, consoleClient }) => {
  await pushProvisionalJob(consoleClient);
  await page.route("**/api/**", (route) =>
    route.request().resourceType() === "fetch" ? substituteLongNames(route) : route.continue(),
  );
  await page.reload();
  for (const pageName of await listPageNames(page)) {
    await openPage(page, pageName);
    await captureConsole(page, `long-${pageName.toLowerCase()}`);
  }
  for (const [name, pageName, linkName] of LINKED_PAGES) {
    await openPage(page, pageName);
    await page.getByRole("link", { name: linkName }).click();
    await captureConsole(page, `long-${name}`);
  }
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
