import { loadedApart } from "../refresh/loadedApart";

const actions = loadedApart(() => import("./ExcusedActions"));

export const loadExcusedActions = actions.load;
export const ExcusedActions = actions.part((code) => code.ExcusedActions);
export const GiveButton = actions.part((code) => code.GiveButton);
