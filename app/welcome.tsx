export { WelcomeScreen as default } from "../src/pairing/WelcomeScreen";
