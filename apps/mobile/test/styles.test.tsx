import { act, screen } from "@testing-library/react-native";
import { systemColorScheme } from "react-native-css-interop/dist/runtime/native/appearance-observables";

import { dark, light } from "../src/theme/palette.json";
import { startApp } from "./setup";

test("class names become sizes, fonts and colours, in light and in dark", async () => {
  await startApp();
  const button = await screen.findByRole("button", { name: "Sign in" });
  const title = screen.getAllByRole("heading")[0];

  expect(button).toHaveStyle({ minHeight: 48, backgroundColor: light.ink });
  expect(title).toHaveStyle({ fontSize: 24, fontFamily: "Outfit_600SemiBold", color: light.ink });

  await act(() => systemColorScheme.set("dark"));
  expect(button).toHaveStyle({ backgroundColor: dark.ink });
  expect(title).toHaveStyle({ color: dark.ink });
});
