import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import {
  type GroupId,
  localDate,
  type ProblemId,
  type RoutineId,
  type TaskId,
  type UserId,
} from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

export type TabRoutes = {
  /** Without `start` it is this week, and moves on with it. */
  Week: { start?: string } | undefined;
  /** Without `date` it is today, and moves on with it. */
  Today: { date?: string } | undefined;
  /** Without `period` it is the one last chosen. `date` is any day of an earlier week or month. */
  Performance: { period?: string; date?: string } | undefined;
  Team: undefined;
  Profile: undefined;
};

/** A link into the app that is for another server than the present one. */
export type LinkElsewhere = { address: string; path: string };

export type Routes = {
  Server: LinkElsewhere | undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  NewPassword: { token?: string } | undefined;
  SignInLink: { token?: string } | undefined;
  /** A link's code is taken off it on the way, and held for Join. */
  Join: { code?: string } | undefined;
  ChangeName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Company: undefined;
  Invites: undefined;
  AddPeople: undefined;
  Slips: undefined;
  CreateCompany: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Day: { date: string; memberId?: UserId };
  Task: { id: TaskId };
  ReportProblem: { taskId?: TaskId } | undefined;
  MyProblems: undefined;
  Outbox: undefined;
  NotificationSettings: undefined;
  MemberWeek: { memberId: UserId; start?: string };
  Member: { memberId: UserId };
  /** With `problemId` it starts as that problem's repair. */
  AssignTask: { assigneeId?: UserId; date?: string; problemId?: ProblemId } | undefined;
  /** `after` names a later page. */
  AllProblems: { after?: string } | undefined;
  EditTask: { id: TaskId };
  /** Without a range it is this week. */
  Reports: { from?: string; to?: string } | undefined;
  MemberPerformance: { memberId: UserId; period?: string; date?: string };
  TaskTypes: undefined;
  Groups: undefined;
  NewGroup: undefined;
  EditGroup: { id: GroupId };
  Import: undefined;
  SelectTasks: { date: string; memberId: UserId };
  CopyDay: { date: string; memberId: UserId };
  Routines: undefined;
  /** It starts blank, as a copy of a routine, or from a member's day. */
  NewRoutine: { copyOf?: RoutineId; memberId?: UserId; date?: string } | undefined;
  EditRoutine: { id: RoutineId };
  /** Without `start` it is this week. */
  Rota: { start?: string } | undefined;
};

/** The first screen, by the session's status. */
export const HOMES = {
  starting: "SignIn",
  signedOut: "SignIn",
  withoutCompany: "Join",
  atWork: "Tabs",
} as const;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** A date from a link, which anyone may have typed. */
export const dateOrElse = (param: string | undefined, fallback: LocalDate): LocalDate =>
  localDate.safeParse(param).data ?? fallback;
