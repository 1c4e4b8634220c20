import { type HttpsTransport, TransportError } from "../src/device/transport";
import { PROXY_PATH_PREFIX, type ProxyOperations, type ProxyResponse } from "./proxyProtocol";

type OperationResult<TName extends keyof ProxyOperations> = Awaited<
  ReturnType<ProxyOperations[TName]>
>;

export async function callProxy<TName extends keyof ProxyOperations>(
  name: TName,
  input?: Parameters<ProxyOperations[TName]>[0],
): Promise<OperationResult<TName>> {
  const response = await fetch(PROXY_PATH_PREFIX + name, {
    method: "POST",
    body: JSON.stringify(input ?? null),
  }).catch((error: unknown) => {
    throw new TransportError("unreachable", String(error));
  });
  const body: ProxyResponse<OperationResult<TName>> = await response.json();
  if ("error" in body) {
    throw new TransportError(body.error.code, body.error.message);
  }
  return body.result;
}

export const proxyTransport: HttpsTransport = {
  sendRequest: (request) => callProxy("sendRequest", request),
  uploadFiles: (upload) => callProxy("uploadFiles", upload),
};
