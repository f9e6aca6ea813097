import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// Hermes has no crypto.getRandomValues for uuid to find.
export const newId = (): string => v4({ random: getRandomBytes(16) });
