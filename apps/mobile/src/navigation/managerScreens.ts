// On the web these are loaded apart, and only for a manager or a lead: see lazyScreens.web.tsx.

export { CompanyScreen } from "../components/account/CompanyScreen";
export { AssignTaskScreen } from "../components/assign/AssignTaskScreen";
export { EditTaskScreen } from "../components/assign/EditTaskScreen";
export { CopyDayScreen } from "../components/dayTools/CopyDayScreen";
export { SelectTasksScreen } from "../components/dayTools/SelectTasksScreen";
export { ImportScreen } from "../components/import/ImportScreen";
export { ReportsScreen } from "../components/performance/reports/ReportsScreen";
export { RotaScreen } from "../components/rota/RotaScreen";
export { EditRoutineScreen, NewRoutineScreen } from "../components/routines/EditorScreens";
export { RoutinesScreen } from "../components/routines/RoutinesScreen";
export { EditGroupScreen, NewGroupScreen } from "../components/team/groups/GroupScreens";
export { GroupsScreen } from "../components/team/groups/GroupsScreen";
export { InvitesScreen } from "../components/team/InvitesScreen";
export { MemberScreen } from "../components/team/MemberScreen";
export { AddPeopleScreen } from "../components/team/slips/AddPeopleScreen";
export { SlipsScreen } from "../components/team/slips/SlipsScreen";
export { TaskTypesScreen } from "../components/team/TaskTypesScreen";
export { TeamScreen } from "../components/team/TeamScreen";
export { AllProblemsScreen } from "../components/today/problems/AllProblemsScreen";
export { TodayScreen } from "../components/today/TodayScreen";
