import type { OfficeClient } from "./officeClient";
import type { OfficeConnection } from "./officeConnection";
import {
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
    async pushItems(position, items) {
      const body = { position: position ?? undefined, items };
      return parseResponse(await connection.sendRequest("POST", "/sync", body), pushResponseSchema);
    },

    async pullChanges(position, cursor) {
      const query = new URLSearchParams({ cursor: String(cursor), ...(position && { position }) });
      const response = await connection.sendRequest("GET", `/sync/pull?${query.toString()}`);
      const { computerName, addresses, ...page } = parseResponse(response, pullResponseSchema);
      await saveComputerDetails({ computerName, addresses });
      return page;
    },

    uploadFiles: (request, onProgress) => connection.uploadFiles(request, onProgress),
  };
}
