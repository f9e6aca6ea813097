export { Circle, G, Line, Path, Svg } from "react-native-svg";
