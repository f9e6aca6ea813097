import type { LinkingOptions } from "@react-navigation/native";
import { clearInitialURL, createURL, getLinkingURL } from "expo-linking";
import { Linking, Platform } from "react-native";

import { acceptedLink } from "../components/account/acceptedLink";
import type { Routes } from "../components/common/base/routes";
import { followAtNewServer, stateOrWait } from "./waitingLink";

// Expo keeps the latest link for as long as the process lives. Unless it is cleared, it is followed
// again each time that Android makes the app's screen anew.
function takeStartingLink() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function onLink(follow: (url: string) => void) {
  const opened = Linking.addEventListener("url", ({ url }) => {
    clearInitialURL();
    follow(url);
  });
  return () => opened.remove();
}

/** Links are under `/app/` on the web and `shiftpoints://` on phones. `home` is where Back leads. */
export const linkingFrom = (home: keyof Routes): LinkingOptions<Routes> => ({
  prefixes: ["shiftpoints://", createURL("/")],
  // By default the link that started the app is dropped if a slow phone takes 150 ms to name it.
  getInitialURL: takeStartingLink,
  subscribe: onLink,
  getStateFromPath: stateOrWait,
  config: {
    path: Platform.OS === "web" ? "app" : undefined,
    initialRouteName: home,
    screens: {
      SignIn: "sign-in",
      SignUp: "sign-up",
      ForgotPassword: "forgot-password",
      NewPassword: "reset",
      SignInLink: "link",
      Join: "join/:code?",
      ChangeName: "account/name",
      ChangeEmail: "account/email",
      ChangePassword: "account/password",
      DeleteAccount: "account/delete",
      Company: "company",
      Invites: "invites",
      AddPeople: "add-people",
      Slips: "sign-in-codes",
      CreateCompany: "create-company",
      Tabs: {
        screens: {
          Week: "week/:start?",
          Today: "today",
          Performance: "performance",
          Team: "team",
          Profile: "profile",
        },
      },
      Day: "days/:date",
      Task: "tasks/:id",
      ReportProblem: "report-problem",
      MyProblems: "my-problems",
      Outbox: "unsent",
      NotificationSettings: "notifications",
      MemberWeek: "team/:memberId/week/:start?",
      Member: "team/:memberId",
      AssignTask: "assign",
      AllProblems: "all-problems",
      EditTask: "tasks/:id/edit",
      Import: "import",
      SelectTasks: "team/:memberId/days/:date/select",
      CopyDay: "team/:memberId/days/:date/copy",
      Routines: "routines",
      NewRoutine: "routines/new",
      EditRoutine: "routines/:id",
      Rota: "rota/:start?",
      Reports: "reports",
      MemberPerformance: "team/:memberId/performance",
      TaskTypes: "task-types",
      Groups: "groups",
      NewGroup: "groups/new",
      EditGroup: "groups/:id",
    },
  },
});

acceptedLink.subscribe(
  (link) => link && followAtNewServer(link.path, linkingFrom("SignIn").config),
);
