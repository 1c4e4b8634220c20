// Jest loads React Native and the app again for each file, which costs more than the file's tests.
// `npm run test:screens` therefore runs this one file in place of those in `test/acceptance`.

// It registers an `afterEach` hook, which must be outside every `describe` block.
import "./renderApp";

import { readdirSync } from "node:fs";
import path from "node:path";

const ACCEPTANCE_DIRECTORY = path.resolve("test/acceptance");
const testFileNames = readdirSync(ACCEPTANCE_DIRECTORY).filter((name) =>
  name.endsWith(".test.tsx"),
);

// Recorded mock calls would keep every unmounted screen in memory.
afterEach(() => jest.clearAllMocks());

describe.each(testFileNames)("%s", (fileName) => {
  require(path.join(ACCEPTANCE_DIRECTORY, fileName));
});
