export { PairingScreen as default } from "../src/pairing/PairingScreen";
