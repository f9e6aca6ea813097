import { createTranslator } from "@shiftpoints/i18n";
import * as english from "@shiftpoints/i18n/english";

export const t = createTranslator("en", english);
