import concurrently from "concurrently";

import { TEST_PASSWORD } from "../dev/consoleClient";

const PREVIEW_PORT = 8082;
const isLan = process.argv.includes("--lan");
const consolePort = process.env.UTEBOOK_CONSOLE_PORT ?? 8742;
const expoEnvironment = {
  BROWSER: "none",
  // Expo binds `--localhost` to the first address that the name resolves to.
  NODE_OPTIONS: "--dns-result-order=ipv4first",
  // Expo advertises itself over mDNS by default, even when it listens on loopback only.
  EXPO_UNSTABLE_BONJOUR: isLan ? "1" : "0",
};

console.log(`
  Phone preview   http://127.0.0.1:${PREVIEW_PORT}
  Office console  http://127.0.0.1:${consolePort}  (password: ${TEST_PASSWORD})
  Metro           port 8081, for the dev client ${isLan ? "on this network" : "on this computer"}
`);

const { result } = concurrently(
  [
    {
      name: "office",
      command: "npm run --silent --prefix server dev",
      env: { UTEBOOK_HOST: isLan ? "0.0.0.0" : "127.0.0.1" },
    },
    {
      name: "metro",
      command: `npm run --silent expo -- start --dev-client ${isLan ? "--lan" : "--localhost"}`,
      env: expoEnvironment,
    },
    {
      name: "preview",
      command: `npm run --silent expo -- start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
);

// Each command has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
