import { describe, expect, it } from "vitest";

import { createEditItem } from "../../test/syncItems";
import { addWorker } from "../../test/testOffice";
import { pairPhone } from "../../test/testPhone";
import { createOfficeWithVehicle, createReadingItem } from "../../test/vehicles";

const AFTERNOON = "2027-01-11T06:00:00.000Z";

async function listReadings(office, vehicle) {
  return (await office.requestConsole("GET", `/api/vehicles/${vehicle.id}/readings`)).json()
    .readings;
}

describe("odometer readings", () => {
  it("keeps two workers' offline readings in time order", async () => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();
    const otherPhone = await pairPhone(office, (await addWorker(office, { displayName: "Jo" })).id);

    await phone.pushItems(createReadingItem({ vehicleId: vehicle.id, km: 84260, at: AFTERNOON }));
    await otherPhone.pushItems(createReadingItem({ vehicleId: vehicle.id, km: 84213 }));

    expect(await listReadings(office, vehicle)).toMatchObject([
      { km: 84260, isLower: false },
      { km: 84213, isLower: false },
    ]);
  });

  it("flags a reading below the one before it", async () => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();

    await phone.pushItems(
      createReadingItem({ vehicleId: vehicle.id }),
      createReadingItem({ vehicleId: vehicle.id, km: 12, at: AFTERNOON }),
    );

    expect((await listReadings(office, vehicle))[0]).toMatchObject({ km: 12, isLower: true });
  });

  it("accepts the correction of 1999105 to 199105", async () => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();
    const item = createReadingItem({ vehicleId: vehicle.id, km: 1999105 });
    await phone.pushItems(item);

    await phone.pushItems(createEditItem(item, { km: 199105 }));

    expect(await listReadings(office, vehicle)).toMatchObject([{ km: 199105 }]);
  });

  it.each([
    ["PATCH", { km: 84231, note: "" }, { km: 84231 }],
    ["DELETE", undefined, null],
  ])("sends the office's %s to the phone", async (method, body, expectedRecord) => {
    const { office, phone, vehicle } = await createOfficeWithVehicle();
    const item = createReadingItem({ vehicleId: vehicle.id });
    await phone.pushItems(item);
    const { cursor } = await phone.pullChanges();

    await office.requestConsole(method, `/api/odometer-readings/${item.entityId}`, body);

    expect((await phone.pullChanges(cursor)).changes).toMatchObject([{ record: expectedRecord }]);
  });

  it("refuses an office reading in the future", async () => {
    const { office, vehicle } = await createOfficeWithVehicle();
    const reading = { km: 1, at: "2027-01-16T00:00:00.000Z", date: "2027-01-16", note: "" };

    const response = await office.requestConsole(
      "POST",
      `/api/vehicles/${vehicle.id}/readings`,
      reading,
    );

    expect(response.json().fieldErrors).toEqual({ at: "That time hasn’t happened yet." });
  });
});
