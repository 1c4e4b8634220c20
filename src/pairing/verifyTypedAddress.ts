import { isIpv4Address } from "@utebook/domain/pairingCode";

import { type ComputerLocation, probeAddresses, type SocketAddress } from "../api/findAddress";
import { REQUEST_TIMEOUT_MS } from "../api/officeConnection";
import { hasOfficeErrorCode } from "../api/officeError";
import type { HttpsTransport } from "../device/transport";

type AddressResult = { socketAddress: SocketAddress } | { error: string };

/** Checks that the computer pinned in `location` answers at the address in `text`. */
export async function verifyTypedAddress(
  transport: HttpsTransport,
  location: ComputerLocation,
  text: string,
): Promise<AddressResult> {
  // The decimal keypad has a comma instead of a full stop in some regions.
  const address = text.replace(/\s/g, "").replace(/,/g, ".");
  if (!isIpv4Address(address)) {
    return { error: "Enter four numbers with dots between them, like 192.168.1.20." };
  }
  try {
    const typedLocation = { ...location, addresses: [address] };
    return { socketAddress: await probeAddresses(transport, typedLocation, REQUEST_TIMEOUT_MS) };
  } catch (error) {
    return {
      error: hasOfficeErrorCode(error, "identityChanged")
        ? "A different computer has that address. Nothing was sent to it."
        : "Nothing answered there. Check the address, and that you’re on the office Wi-Fi.",
    };
  }
}
