import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createOfficeWithVehicle, createReadingItem, HILUX_FIELDS } from "../../test/vehicles";

const listVehicles = async (office) => (await office.requestConsole("GET", "/api/vehicles")).json();

describe("vehicles", () => {
  it("refuses a registration that another vehicle has, however it is spaced", async () => {
    const { office } = await createOfficeWithVehicle();

    const response = await office.requestConsole("POST", "/api/vehicles", {
      ...HILUX_FIELDS,
      registration: "1qz4kd",
    });

    expect(response.json().fieldErrors).toEqual({
      registration: "The Hilux already has this registration.",
    });
  });

  it("unassigns an archived vehicle from its drivers", async () => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();

    await office.requestConsole("PUT", `/api/vehicles/${vehicle.id}/archived`, {
      isArchived: true,
    });

    expect(await phone.pullRecords("vehicleAssignment")).toMatchObject([{ vehicleId: null }]);
  });

  it("keeps a reading of an unknown vehicle under a flagged placeholder", async () => {
    const { office, phone } = await createOfficeWithVehicle();

    await phone.pushItems(createReadingItem({ vehicleId: randomUUID() }));

    expect((await listVehicles(office))[1]).toMatchObject({
      model: "Unknown vehicle",
      isPlaceholder: true,
      lastReading: { km: 84213 },
    });
  });

  it("moves a merged placeholder's readings, including ones that arrive later", async () => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();
    const vehicleId = randomUUID();
    await phone.pushItems(createReadingItem({ vehicleId }));

    await office.requestConsole("POST", `/api/vehicles/${vehicleId}/merge`, {
      targetVehicleId: vehicle.id,
    });
    await phone.pushItems(createReadingItem({ vehicleId }));

    expect(await listVehicles(office)).toHaveLength(1);
    expect(await phone.pullRecords("odometerReading")).toMatchObject([
      { vehicleId: vehicle.id },
      { vehicleId: vehicle.id },
    ]);
  });
});
