import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { localDate } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

export type TabRoutes = {
  /** Without `start` it is this week, and moves on with it. */
  Week: { start?: string } | undefined;
  Performance: undefined;
  Team: undefined;
  Profile: undefined;
};

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  NewPassword: { token?: string } | undefined;
  Join: undefined;
  CreateCompany: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Day: { date: string; memberId?: string };
  Task: { id: string };
  Outbox: undefined;
  NotificationSettings: undefined;
  MemberWeek: { memberId: string; start?: string };
  Member: { memberId: string };
  AssignTask: { assigneeId?: string; date?: string } | undefined;
  EditTask: { id: string };
  TaskTypes: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** A date from a link, which anyone may have typed. */
export const dateOrElse = (param: string | undefined, fallback: LocalDate): LocalDate =>
  localDate.safeParse(param).data ?? fallback;
