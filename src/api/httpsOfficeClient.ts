import type { OfficeClient } from "./officeClient";
import type { OfficeConnection } from "./officeConnection";
import {
  cataloguePageSchema,
  type ComputerDetails,
  parseResponse,
  pullResponseSchema,
  pushResponseSchema,
} from "./responses";

/** `saveComputerDetails` receives the computer's current name and addresses after each pull. */
export function createHttpsOfficeClient(
  connection: OfficeConnection,
  saveComputerDetails: (details: ComputerDetails) => Promise<void>,
): OfficeClient {
  return {
    async pushItems(position, items, cursor) {
      const body = { position: position ?? undefined, cursor, items };
      return parseResponse(await connection.sendRequest("POST", "/sync", body), pushResponseSchema);
    },

    async pullChanges(position, cursor) {
      const query = new URLSearchParams({ cursor: String(cursor), ...(position && { position }) });
      const response = await connection.sendRequest("GET", `/sync/pull?${query.toString()}`);
      const { computerName, addresses, ...page } = parseResponse(response, pullResponseSchema);
      await saveComputerDetails({ computerName, addresses });
      return page;
    },

    async pullCatalogue({ since, target, shardIndex }) {
      const query = new URLSearchParams({
        ...(since && { since }),
        ...(target && { target }),
        shardIndex: String(shardIndex),
      });
      const response = await connection.sendRequest("GET", `/catalogue?${query.toString()}`);
      return parseResponse(response, cataloguePageSchema);
    },

    uploadFiles: (request, onProgress) => connection.uploadFiles(request, onProgress),
  };
}
