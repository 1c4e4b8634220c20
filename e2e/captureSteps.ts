import { pressButton } from "./fixtures";

export async function dragCropHandle(phonePage, cornerName, deltaX, deltaY) {
  const handle = phonePage.getByLabel(`Crop, ${cornerName} corner`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await phonePage.mouse.down();
  await phonePage.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await phonePage.mouse.up();
  return handle;
}

export async function scanSampleCard(phonePage) {
  await pressButton(phonePage, "Scan business card");
  await pressButton(phonePage, "Take photo");
}
