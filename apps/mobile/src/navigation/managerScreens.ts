// Loaded apart from the rest of the app, and only for a manager: see lazyScreens.tsx.
export { AssignTaskScreen } from "../components/assign/AssignTaskScreen";
export { EditTaskScreen } from "../components/assign/EditTaskScreen";
export { ImportScreen } from "../components/import/ImportScreen";
export { MemberScreen } from "../components/team/MemberScreen";
export { TaskTypesScreen } from "../components/team/TaskTypesScreen";
export { TeamScreen } from "../components/team/TeamScreen";
