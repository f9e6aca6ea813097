import type { UserId } from "@shiftpoints/contract";
import { create } from "zustand";

/** A picture that was picked while Android ended the app, until Profile takes it. */
export const useRecoveredPicture = create<{ uri: string; pickedBy: UserId } | null>(() => null);
