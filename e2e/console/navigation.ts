export async function openPage(page, name) {
  await page.getByRole("navigation").getByRole("link", { name }).click();
  await page.getByRole("heading", { name, level: 1 }).waitFor();
}

/** Returns the sidebar's labels, without their counts. */
export async function listPageNames(page) {
  const links = page.getByRole("navigation").getByRole("link");
  await links.first().waitFor();
  return (await links.allInnerTexts()).map((text) => text.split("\n")[0]);
}

export function pressDialogButton(page, name) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}
