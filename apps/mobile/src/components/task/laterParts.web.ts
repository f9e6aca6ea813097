import { loadedApart } from "../common/refresh/loadedApart";

const steps = loadedApart(() => import("./steps/TaskSteps"));
const second = loadedApart(() => import("./DoneByColleague"));

export const loadTaskParts = () => Promise.all([steps.load(), second.load()]);
export const TaskSteps = steps.part((code) => code.TaskSteps);
export const DoneByColleague = second.part((code) => code.DoneByColleague);
export const EnteredSecond = second.part((code) => code.EnteredSecond);
