export async function openPage(page, name) {
  await page.getByRole("navigation").getByRole("link", { name }).click();
  await page.getByRole("heading", { name, level: 1 }).waitFor();
}

export function pressDialogButton(page, name) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}
