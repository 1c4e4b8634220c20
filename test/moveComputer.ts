import { TransportError } from "../src/device/transport";

/**
 * Makes the test's server answer `phone` at the loopback `address` and at no other. The server
 * keeps listening on 127.0.0.1, the only loopback address that macOS has.
 */
export function moveComputer(phone, address) {
  const { transport } = phone.services;
  const { sendRequest } = transport;
  transport.sendRequest = async (request) => {
    if (new URL(request.url).hostname !== address) {
      throw new TransportError("unreachable", `Nothing listens at ${request.url}`);
    }
    return sendRequest({ ...request, url: request.url.replace(address, "127.0.0.1") });
  };
}
