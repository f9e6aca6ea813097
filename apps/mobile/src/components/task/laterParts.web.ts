import { loadedApart } from "../common/refresh/loadedApart";

const steps = loadedApart(() => import("./steps/TaskSteps"));

export const loadSteps = steps.load;
export const TaskSteps = steps.part((code) => code.TaskSteps);
