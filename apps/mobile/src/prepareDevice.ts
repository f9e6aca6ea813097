import { runInBackground } from "./device/backgroundTask";
import { workInBackground } from "./notifications/workInBackground";

runInBackground(workInBackground);
