import sharp from "sharp";

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

export function createMultipartBody(fileContents, fields = {}) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value);
  }
  for (const content of fileContents) {
    formData.append("file", new Blob([content]), "upload");
  }
  return formData;
}
