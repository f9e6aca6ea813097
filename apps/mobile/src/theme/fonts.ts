import Outfit_400Regular from "@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf";
import Outfit_600SemiBold from "@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf";
import { useFonts } from "expo-font";

/** A phone does not redraw text when its font arrives, so it waits for the fonts. */
export function useCanDrawText() {
  const [hasFonts, error] = useFonts({ Outfit_400Regular, Outfit_600SemiBold });
  return hasFonts || error !== null;
}
