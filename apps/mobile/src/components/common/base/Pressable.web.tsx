import type { PressableProps } from "./Pressable";

/** The browser's own button, which knows taps, Enter and the space bar without any script. */
export function Pressable({ className, onPress, disabled, ...props }: PressableProps) {
  return (
    <button
      type="button"
      className={`view touch-manipulation disabled:pointer-events-none ${className}`}
      disabled={disabled}
      aria-disabled={disabled || undefined}
      onClick={() => onPress?.()}
      {...props}
    />
  );
}
