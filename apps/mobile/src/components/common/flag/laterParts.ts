// A phone has all of its code at hand. Only the web loads these parts apart.
export { ExcusedActions, GiveButton } from "./ExcusedActions";
