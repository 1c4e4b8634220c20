// Mocks gesture-handler, Reanimated and linking, which must happen before the router loads.
import "expo-router/testing-library";

import { configure } from "@testing-library/react-native";
import { View } from "react-native";

configure({ asyncUtilTimeout: 10_000 });

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and the preset's mock would record every call.
performance.now = Date.now;

// The sync loops update screens whenever a real response arrives, which no `act` call can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Reanimated's own mock lacks this hook.
require("react-native-reanimated").useReducedMotion = jest.fn(() => false);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
// On Android the router imports expo-font for native tab icons, which the app does not use.
jest.mock("expo-font", () => ({}));

// Jest has no layout engine, so lists and dropdowns are given fixed sizes.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
View.prototype.measureInWindow = (callback) => callback(16, 100, 358, 52);
