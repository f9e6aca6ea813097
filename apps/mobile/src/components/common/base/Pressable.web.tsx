import type { PressableProps } from "./Pressable";

/** The browser's own button, which knows taps, Enter and the space bar without any script. */
export function Pressable({
  className,
  onPress,
  disabled,
  accessibilityHint,
  ...props
}: PressableProps) {
  const shared = {
    className: `view touch-manipulation disabled:pointer-events-none ${className}`,
    onClick: () => onPress?.(),
  };
  if (props.role === "none") return <div tabIndex={-1} {...shared} />;
  return (
    <button
      type="button"
      disabled={disabled}
      aria-disabled={disabled || undefined}
      {...shared}
      {...props}
    />
  );
}
