// A phone has all of its code at hand. Only the web loads these parts apart.

export { DoneByColleague, EnteredSecond } from "./DoneByColleague";
export { TaskSteps } from "./steps/TaskSteps";
