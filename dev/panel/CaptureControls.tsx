import { type ReactNode, useState } from "react";

import { Field } from "../../src/ui/Field";
import { SectionLabel } from "../../src/ui/SectionLabel";
import { SegmentedControl } from "../../src/ui/SegmentedControl";
import { createSamplePdf } from "../samplePdf";
import { readDataUrl } from "../standIns/browserImages";
import { ToggleControl } from "./ToggleControl";

/** Functions that supply the simulated device, by label. The device starts with the first. */
type Sources = Record<string, () => Promise<void> | void>;

function chooseFile(accept: string): Promise<File> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.onchange = () => input.files?.[0] && resolve(input.files[0]);
    input.click();
  });
}

const PHOTO_SOURCES: Sources = {
  "A sample": () => window.previewControls?.supplyPhoto(null),
  "Your file": async () => {
    const file = await chooseFile("image/*");
    const { width, height } = await createImageBitmap(file);
    window.previewControls?.supplyPhoto({ uri: await readDataUrl(file), width, height });
  },
};

const DOCUMENT_SOURCES: Sources = {
  Invoice: () => window.previewControls?.supplyDocument(createSamplePdf()),
  "Too big": () => window.previewControls?.supplyDocument(createSamplePdf(25 * 1024 ** 2)),
  "Your file": async () => {
    const file = await chooseFile("application/pdf");
    window.previewControls?.supplyDocument({ name: file.name, uri: await readDataUrl(file) });
  },
};

function SourceControl({ label, sources }: { label: string; sources: Sources }): ReactNode {
  const sourceLabels = Object.keys(sources);
  const [selectedLabel, setSelectedLabel] = useState(sourceLabels[0] ?? "");
  const [error, setError] = useState<string>();

  async function selectSource(sourceLabel: string): Promise<void> {
    try {
      await sources[sourceLabel]?.();
      setSelectedLabel(sourceLabel);
      setError(undefined);
    } catch (cause) {
      setError(`The browser could not read that file. ${String(cause)}`);
    }
  }

  const options = sourceLabels.map((value) => ({ label: value, value }));
  return (
    <Field label={label} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={selectedLabel}
        onChange={selectSource}
      />
    </Field>
  );
}

export function CaptureControls(): ReactNode {
  return (
    <>
      <SectionLabel title="Capture" />
      <SourceControl label="What the camera sees" sources={PHOTO_SOURCES} />
      <SourceControl label="What Pick PDF picks" sources={DOCUMENT_SOURCES} />
      <ToggleControl
        label="Contacts permission"
        offLabel="Contacts allowed"
        onLabel="Contacts denied"
        onChange={(isDenied) =>
          window.previewControls?.setContactsPermission(isDenied ? "blocked" : "granted")
        }
      />
    </>
  );
}
