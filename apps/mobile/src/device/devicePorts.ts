import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

import { afterPaint } from "./afterPaint";
import { backendAddress } from "./backendAddress";
import { httpAdapter } from "./httpAdapter";
import { newId } from "./newId";
import { phoneFormats } from "./phoneFormats";
import { photoFiles } from "./photoFiles";
import type { Ports } from "./ports";
import { exclusive } from "./tabs";
import { tokenStore } from "./tokenStore";

export const devicePorts: Ports = {
  baseUrl: backendAddress,
  adapter: httpAdapter,
  storage: AsyncStorage,
  tokenStore,
  photoFiles,
  exclusive,
  deviceNow: () => Date.now(),
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  phoneFormats,
  newId,
  afterPaint,
};
