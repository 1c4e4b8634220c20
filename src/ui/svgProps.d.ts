import "react-native-svg";

// Icons are imported from Phosphor's source, which passes this undeclared prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}
