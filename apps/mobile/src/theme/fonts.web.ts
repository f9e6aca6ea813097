import Outfit_400Regular from "@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf";
import Outfit_600SemiBold from "@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf";

for (const [family, address] of Object.entries({ Outfit_400Regular, Outfit_600SemiBold })) {
  const font = new FontFace(family, `url("${address}")`, { display: "swap" });
  document.fonts.add(font);
  // Without it, text is drawn in the system's font.
  font.load().catch(() => undefined);
}

/** A browser redraws text when its font arrives. */
export const useCanDrawText = () => true;
