import "@expo/metro-runtime";
import "./polyfills";

import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import boldFont from "../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf";
import extraBoldFont from "../assets/fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf";
import regularFont from "../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf";
import semiBoldFont from "../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf";
import { AppRoot } from "../src/AppRoot";
import { createAppRuntime } from "../src/shell/createAppRuntime";
import { FONTS, PaletteContext } from "../src/ui/theme";
import { simulateFontScale } from "./fontScale";
import { PreviewPage } from "./panel/PreviewPage";
import { createPreviewServices } from "./previewServices";
import { createSamplePdf } from "./samplePdf";
import { SimulatedDevice } from "./standIns/simulatedDevice";

declare global {
  interface Window {
    /** Shared by the side panel, the phone in its frame and browser tests. */
    previewControls?: SimulatedDevice;
  }
}

const MIN_PANEL_WINDOW_WIDTH = 820;

// A phone build embeds these fonts. A browser has to load them.
const FONT_FILES = {
  [FONTS.regular]: regularFont,
  [FONTS.semiBold]: semiBoldFont,
  [FONTS.bold]: boldFont,
  [FONTS.extraBold]: extraBoldFont,
};

function createPhone(): ReactNode {
  const device = new SimulatedDevice();
  device.supplyDocument(createSamplePdf());
  simulateFontScale(device.fontScale);
  window.parent.previewControls = device;
  return <AppRoot runtime={createAppRuntime(createPreviewServices(device))} />;
}

// The wide page loads this same entry point in a phone-sized frame.
const content = window.innerWidth >= MIN_PANEL_WINDOW_WIDTH ? <PreviewPage /> : createPhone();

function Preview(): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  const paletteName = useColorScheme() === "dark" ? "dark" : "light";
  return areFontsLoaded && <PaletteContext value={paletteName}>{content}</PaletteContext>;
}

registerRootComponent(Preview);
