import { createElement, type SVGProps } from "react";

type Drawing = { node: [tag: string, attributes: object][] };
type Props = SVGProps<SVGSVGElement> & { size?: number };

/**
 * Makes Lucide's icons on the web, where metro.config.js puts it in place of the library's own
 * factory. That one builds every shape anew at each use, through react-native-svg.
 */
export default function createGlyph({ node }: Drawing) {
  const shapes = node.map(([tag, attributes]) => createElement(tag, attributes));
  // biome-ignore lint/correctness/noComponentHookFactories: called once an icon, as its file loads
  return function Glyph({ size = 24, color, ...props }: Props) {
    return (
      <svg
        aria-hidden="true"
        className="glyph"
        viewBox="0 0 24 24"
        width={size}
        height={size}
        stroke={color}
        {...props}
      >
        {shapes}
      </svg>
    );
  };
}
