import { encode } from "uqr";

/** A QR code's dark squares as an SVG path, in a square of `size` with the margin that scanners need. */
export function qrDrawing(value: string) {
  const { data, size } = encode(value, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return { size, path: squares.join("") };
}
