import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say each new message. On the web the element's role does that. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
