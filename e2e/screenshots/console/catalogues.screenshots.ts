import { openPage } from "../../console/navigation";
import { uploadPriceFile } from "../../console/priceFiles";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

const PRICE_FILE = `Altona Gas and Water,,,,,
Part No,Description,UOM,Price inc GST,Per,EAN
GR20,Gas regulator 20 mm,EA,$64.90,1,9312345000302
GH12,"Gas hose 1,200 mm, braided",EA,$38.50,1,9.31235E+12
CL20,Pipe clip 20 mm,EA,$16.50,100,9312345000319
PE25,Poly gas pipe 25 mm,MT,$4.95,1,
SP01,Special order,EA,POA,1,
`;

test("importing a price file", async ({ consolePage: page }) => {
  await openPage(page, "Catalogues");
  await captureConsole(page, "catalogues");
  await pressButton(page, "Update prices of Westgate Trade Centre");
  await captureConsole(page, "price-file-upload");
  await pressButton(page, "Cancel");
  await uploadPriceFile(page, "Altona Gas and Water", PRICE_FILE);
  await captureConsole(page, "price-file-preview");
  await pressButton(page, "Import 4 items");
  await page.getByText("This list has 4 items").waitFor();
  await captureConsole(page, "price-file-report");
});

test("a failed import", async ({ consolePage: page }) => {
  await openPage(page, "Catalogues");
  await uploadPriceFile(page, "Altona Gas and Water", PRICE_FILE);
  // The preview refuses a column without prices, so the request is changed after it.
  await page.route("**/api/price-files/*/import", (route) => {
    const { mapping } = route.request().postDataJSON();
    const columns = { ...mapping.columns, price: "UOM" };
    return route.continue({ postData: { mapping: { ...mapping, columns } } });
  });
  await pressButton(page, "Import 4 items");
  await page.getByText("Nothing was changed").waitFor();
  await captureConsole(page, "price-file-failed");
  await openPage(page, "Catalogues");
  await captureConsole(page, "catalogues-failed");
});
