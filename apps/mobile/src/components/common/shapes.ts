export { Circle, Line, Svg } from "react-native-svg";
