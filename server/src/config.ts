import envPaths from "env-paths";
import { z } from "zod";

export interface Config {
  dataDirectory: string;
  /** The interface of the phone API. The console always listens on the loopback interface. */
  host: string;
  phonePort: number;
  consolePort: number;
}

export const ALL_INTERFACES = "0.0.0.0";
export const LOOPBACK_ADDRESS = "127.0.0.1";

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z.object({
  UTEBOOK_DATA_DIRECTORY: z
    .string()
    .min(1)
    .default(envPaths("Utebook Office", { suffix: "" }).data),
  UTEBOOK_HOST: z.ipv4().default(ALL_INTERFACES),
  UTEBOOK_PHONE_PORT: portSchema.default(8743),
  UTEBOOK_CONSOLE_PORT: portSchema.default(8742),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variable:\n${z.prettifyError(result.error)}`);
  }
  return {
    dataDirectory: result.data.UTEBOOK_DATA_DIRECTORY,
    host: result.data.UTEBOOK_HOST,
    phonePort: result.data.UTEBOOK_PHONE_PORT,
    consolePort: result.data.UTEBOOK_CONSOLE_PORT,
  };
}
