import type { UserId } from "@shiftpoints/contract";
import { createContext } from "react";

/** Whose Performance a manager is looking at. Undefined for the user's own. */
export const ViewedMember = createContext<UserId | undefined>(undefined);
