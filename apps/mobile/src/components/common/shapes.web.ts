// A browser draws these itself. The icons use them too, in place of react-native-svg: see
// metro.config.js.
export const Svg = "svg";
export const Circle = "circle";
export const Ellipse = "ellipse";
export const Line = "line";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
