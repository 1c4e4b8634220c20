import sharp from "sharp";

import { callPreviewControl } from "../fixtures";

const SIZE = { width: 800, height: 600 };

export const COVER_PLATE_SHAPES = `<rect width="800" height="600" fill="#6B5B45"/>
  <circle cx="400" cy="300" r="120" fill="none" stroke="#C9CED6" stroke-width="130"/>
  <circle cx="400" cy="300" r="160" fill="none" stroke="#F4F6F8" stroke-width="10"/>`;

export const ODOMETER_SHAPES = `<rect width="800" height="600" fill="#22262C"/>
  <rect x="130" y="200" width="540" height="170" rx="20" fill="#A9BFA0"/>
  <text x="400" y="325" font-family="monospace" font-size="120" text-anchor="middle">199105</text>`;

/** Makes the preview's camera see a JPEG of `svgShapes`. */
export async function supplyDrawnPhoto(phonePage, svgShapes) {
  const svg = `<svg width="${SIZE.width}" height="${SIZE.height}">${svgShapes}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const uri = `data:image/jpeg;base64,${jpeg.toString("base64")}`;
  await callPreviewControl(phonePage, "supplyPhoto", { uri, ...SIZE });
}
