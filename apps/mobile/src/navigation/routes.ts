import type { LinkingOptions, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { localDate } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { createURL } from "expo-linking";
import { Platform } from "react-native";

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

/** Links are under `/app/` on the web and `shiftpoints://` on phones. `home` is where Back leads. */
export const linkingFrom = (home: keyof Routes): LinkingOptions<Routes> => ({
  prefixes: ["shiftpoints://", createURL("/")],
  config: {
    path: Platform.OS === "web" ? "app" : undefined,
    initialRouteName: home,
    screens: {
      SignIn: "sign-in",
      SignUp: "sign-up",
      ForgotPassword: "forgot-password",
      NewPassword: "reset",
      Join: "join",
      CreateCompany: "create-company",
      Tabs: {
        screens: {
          Week: "week/:start?",
          Performance: "performance",
          Team: "team",
          Profile: "profile",
        },
      },
      Day: "days/:date",
      Task: "tasks/:id",
      Outbox: "unsent",
      NotificationSettings: "notifications",
      MemberWeek: "team/:memberId/week/:start?",
      Member: "team/:memberId",
      AssignTask: "assign",
      EditTask: "tasks/:id/edit",
      TaskTypes: "task-types",
    },
  },
});
