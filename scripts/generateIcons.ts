import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
// The two colours of logo.svg.
const BACKGROUND_COLOR = "#D9F43C";
const GLYPH_COLOR = "#14180A";

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
// Keeps the glyph inside the adaptive icon's safe zone, a 66 dp circle on a 108 dp canvas.
const ADAPTIVE_ICON_PADDING = 216;

/** Renders the ute alone in `color`, with its window and wheel gaps transparent. */
async function renderGlyph(
  logoSvg: string,
  color: string,
  size: number,
  padding: number,
): Promise<Sharp> {
  const maskSvg = logoSvg.replaceAll(BACKGROUND_COLOR, "black").replaceAll(GLYPH_COLOR, "white");
  const alphaChannel = await sharp(Buffer.from(maskSvg))
    .resize(size - 2 * padding)
    .flatten({ background: "black" })
    .extend({ top: padding, right: padding, bottom: padding, left: padding })
    .extractChannel("red")
    .toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: color },
  }).joinChannel(alphaChannel);
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
  const logo = sharp(Buffer.from(logoSvg)).resize(ICON_SIZE);
  const imagesByFileName: Record<string, Sharp> = {
    // The App Store refuses an icon with an alpha channel, and iOS rounds the corners itself.
    "icon.png": logo.clone().flatten({ background: BACKGROUND_COLOR }),
    "splash-icon.png": logo,
    "adaptive-icon.png": await renderGlyph(logoSvg, GLYPH_COLOR, ICON_SIZE, ADAPTIVE_ICON_PADDING),
    "monochrome-icon.png": await renderGlyph(logoSvg, "white", ICON_SIZE, ADAPTIVE_ICON_PADDING),
    "notification-icon.png": await renderGlyph(logoSvg, "white", NOTIFICATION_ICON_SIZE, 0),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void generateIcons();
