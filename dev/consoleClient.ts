import createClient, { type Client } from "openapi-fetch";

import testLogin from "../server/dev/testLogin.json";
import type { paths } from "../src/api/schema.generated";

export type ConsoleClient = Client<paths>;

export const TEST_PASSWORD = testLogin.password;

/** Returns the data of a console API call, or throws the error that the server sent. */
export async function requireData<TData>(
  call: Promise<{ data?: TData; error?: { message: string }; response: Response }>,
): Promise<TData> {
  const { data, error, response } = await call;
  if (data === undefined) {
    throw new Error(`${response.url} returned status ${response.status}: ${error?.message}`);
  }
  return data;
}

/** Signs in to a development or test server with the test login, and returns `name=value`. */
export async function requestSessionCookie(consoleUrl: string): Promise<string> {
  const { response } = await createClient<paths>({ baseUrl: consoleUrl }).POST("/api/session", {
    body: { password: TEST_PASSWORD },
  });
  const cookie = response.headers.get("set-cookie")?.split(";")[0];
  if (!cookie) {
    throw new Error(`Sign-in at ${consoleUrl} returned status ${response.status}`);
  }
  return cookie;
}

export function createConsoleClient(consoleUrl: string, cookie: string): ConsoleClient {
  return createClient<paths>({ baseUrl: consoleUrl, headers: { cookie } });
}

export async function signInToConsole(consoleUrl: string): Promise<ConsoleClient> {
  return createConsoleClient(consoleUrl, await requestSessionCookie(consoleUrl));
}

/** Returns the text of a new pairing code for the worker named `workerName`. */
export async function requestPairingCode(
  client: ConsoleClient,
  workerName: string,
): Promise<string> {
  const workers = await requireData(client.GET("/api/workers"));
  const worker = workers.find(({ displayName }) => displayName === workerName);
  if (!worker) {
    throw new Error(`workerName must name an existing worker, received ${workerName}`);
  }
  const code = await requireData(
    client.POST("/api/pairing-codes", { body: { workerId: worker.id } }),
  );
  return code.text;
}
