import { answerJobs } from "./reader/answerJobs";
import { readTasks } from "./readTasks";

await answerJobs(readTasks);
