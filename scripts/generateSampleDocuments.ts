import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ContactFields } from "@utebook/domain/contactRules";
import {
  formatDocketLines,
  SAMPLE_CARD,
  SAMPLE_DOCKET,
  SAMPLE_HARDWARE_DOCKET,
  SAMPLE_HIRE_DOCKET,
  type SampleDocket,
} from "@utebook/domain/sampleDocuments";
import sharp, { type Sharp } from "sharp";

import type { ImageFile } from "../src/device/images";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/samples");

function drawDocket(docket: SampleDocket): string {
  const lines = formatDocketLines(docket);
  const textElements = lines.map((line, index) => {
    const weight = index === 0 || index === lines.length - 1 ? "bold" : "normal";
    return `<text x="115" y="${170 + index * 48}" font-weight="${weight}">${line}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" xml:space="preserve">
    <rect width="750" height="1000" fill="#4A4034"/>
    <rect x="70" y="70" width="610" height="860" fill="#F8F5EE"/>
    <g font-family="monospace" font-size="27" fill="#26241F">${textElements.join("")}</g>
  </svg>`;
}

function drawCard({ name, role, company, phones, email }: ContactFields): string {
  const detailElements = [...phones, email].map(
    (detail, index) => `<text x="64" y="${356 + index * 44}" font-size="30">${detail}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="510">
    <rect width="900" height="510" fill="#133B47"/>
    <path d="M640 450V330l100-80 100 80v120h-60v-90h-80v90z" fill="#F2B544"/>
    <g font-family="sans-serif" fill="#FFFFFF">
      <text x="64" y="118" font-size="60" font-weight="bold">${name}</text>
      <text x="64" y="172" font-size="32">${role}</text>
      <text x="64" y="296" font-size="36" font-weight="bold" fill="#F2B544">${company}</text>
      ${detailElements.join("")}
    </g>
  </svg>`;
}

function renderJpeg(svg: string): Sharp {
  return sharp(Buffer.from(svg)).jpeg({ quality: 70, mozjpeg: true });
}

async function renderImageFile(svg: string): Promise<ImageFile> {
  const { data, info } = await renderJpeg(svg).toBuffer({ resolveWithObject: true });
  return {
    uri: `data:image/jpeg;base64,${data.toString("base64")}`,
    width: info.width,
    height: info.height,
  };
}

/**
 * Writes JPEGs for the development seed and data URIs for sample mode. The image editor opens a
 * file or a data URI, and an image bundled in an Android release is neither.
 */
async function generateSampleDocuments(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await renderJpeg(drawDocket(SAMPLE_HIRE_DOCKET)).toFile(
    path.join(OUTPUT_DIRECTORY, "hire-docket.jpg"),
  );
  await renderJpeg(drawDocket(SAMPLE_HARDWARE_DOCKET)).toFile(
    path.join(OUTPUT_DIRECTORY, "hardware-docket.jpg"),
  );
  const images = {
    docket: await renderImageFile(drawDocket(SAMPLE_DOCKET)),
    card: await renderImageFile(drawCard(SAMPLE_CARD)),
  };
  await writeFile(
    path.join(OUTPUT_DIRECTORY, "images.json"),
    `${JSON.stringify(images, null, 2)}\n`,
  );
}

void generateSampleDocuments();
