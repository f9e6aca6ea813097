import { BareText, type BareTextProps } from "./BareText";

const VARIANTS = {
  display: "font-strong text-5xl leading-tight",
  title: "font-strong text-2xl",
  heading: "font-strong text-lg",
  strong: "font-strong text-base",
  body: "font-regular text-base",
  label: "font-strong text-sm",
  small: "font-regular text-sm",
  tag: "font-strong text-xs",
  caption: "font-regular text-xs",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  inverse: "text-inverse",
  accent: "text-accent-ink",
  success: "text-success",
  danger: "text-danger",
};

export type Tone = keyof typeof TONES;
type Props = BareTextProps & { variant?: keyof typeof VARIANTS; tone?: Tone };

export function Text({ variant = "body", tone = "ink", className = "", ...props }: Props) {
  return <BareText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}

/** The heading of a section. Each screen's own title is the level above. */
export function Heading(props: Props) {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
