import { router } from "expo-router";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "../session/contexts";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Logo } from "../ui/Logo";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { FONTS, PaletteContext } from "../ui/theme";
import { useTapGuard } from "../ui/useTapGuard";

const HIGHLIGHTS = [
  { icon: CloudSlashIcon, text: "Works with no signal" },
  { icon: WifiHighIcon, text: "Syncs on the office Wi-Fi" },
  { icon: LockKeyIcon, text: "Goes only to your office computer" },
];

export function WelcomeScreen(): ReactNode {
  const runtime = useRuntime();
  const guardTap = useTapGuard();
  const actions = (
    <>
      <Button
        label="Pair with computer"
        size="large"
        icon={QrCodeIcon}
        onPress={() => router.navigate("/pair")}
      />
      <Button
        label="Try with sample data"
        variant="secondary"
        size="large"
        onPress={() => guardTap(() => runtime.startSample())}
      />
    </>
  );
  return (
    <PaletteContext value="dark">
      <Screen footer={actions}>
        <ScrollBody>
          <View style={styles.content}>
            <Logo size={84} />
            <Text role="heading" variant="display">
              Utebook
            </Text>
            <Text variant="heading" color="muted" style={styles.tagline}>
              Hours, parts, dockets and kilometres, sorted on site.
            </Text>
            {HIGHLIGHTS.map(({ icon, text }) => (
              <View key={text} style={layout.row}>
                <IconTile icon={icon} color="accentText" />
                <Text variant="rowTitle" style={layout.fill}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </ScrollBody>
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 14, paddingLeft: 12, paddingBottom: 32 },
  tagline: { maxWidth: 320, marginBottom: 20, fontFamily: FONTS.regular },
});
