// A browser draws these itself. react-native-svg would wrap each in three components.
export const Svg = "svg";
export const Circle = "circle";
export const G = "g";
export const Line = "line";
export const Path = "path";
