import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { UserId } from "@shiftpoints/contract";
import { useRef, useState } from "react";

import { HOMES } from "../components/common/base/routes";
import { View } from "../components/common/base/View";
import { CrashGuard } from "../components/common/layout/CrashGuard";
import { OutOfReach } from "../components/common/member/OutOfReach";
import { cancelConfirmation } from "../components/common/sheet/ConfirmSheet";
import { DayScreen } from "../components/day/DayScreen";
import { OutboxScreen } from "../components/outbox/OutboxScreen";
import { TaskScreen } from "../components/task/TaskScreen";
import { MemberWeekScreen } from "../components/week/WeekScreen";
import { useSession } from "../hooks/SessionContext";
import { useT } from "../strings/useT";
import { useIsDark, usePalette } from "../theme/theme";
import { laterScreen, managerScreen, useScreensAhead } from "./lazyScreens";
import { linkingFrom } from "./linking";
import { navigationRef } from "./navigationRef";
import { Stack } from "./navigators";
import { markRail, Rail } from "./Rail";
import { Tabs } from "./Tabs";
import { followWaitingLink } from "./waitingLink";

const ChangeEmailScreen = laterScreen((screens) => screens.ChangeEmailScreen);
const ChangeNameScreen = laterScreen((screens) => screens.ChangeNameScreen);
const ChangePasswordScreen = laterScreen((screens) => screens.ChangePasswordScreen);
const CreateCompanyScreen = laterScreen((screens) => screens.CreateCompanyScreen);
const DeleteAccountScreen = laterScreen((screens) => screens.DeleteAccountScreen);
const ForgotPasswordScreen = laterScreen((screens) => screens.ForgotPasswordScreen);
const JoinScreen = laterScreen((screens) => screens.JoinScreen);
const MyProblemsScreen = laterScreen((screens) => screens.MyProblemsScreen);
const NewPasswordScreen = laterScreen((screens) => screens.NewPasswordScreen);
const ReportProblemScreen = laterScreen((screens) => screens.ReportProblemScreen);
const ServerScreen = laterScreen((screens) => screens.ServerScreen);
const SignInLinkScreen = laterScreen((screens) => screens.SignInLinkScreen);
const SignInScreen = laterScreen((screens) => screens.SignInScreen);
const SignUpScreen = laterScreen((screens) => screens.SignUpScreen);
const NotificationSettingsScreen = laterScreen((screens) => screens.NotificationSettingsScreen);
const MemberPerformanceScreen = laterScreen((screens) => screens.MemberPerformanceScreen);

const AddPeopleScreen = managerScreen((screens) => screens.AddPeopleScreen);
const AllProblemsScreen = managerScreen((screens) => screens.AllProblemsScreen);
const AssignTaskScreen = managerScreen((screens) => screens.AssignTaskScreen);
const CompanyScreen = managerScreen((screens) => screens.CompanyScreen);
const InvitesScreen = managerScreen((screens) => screens.InvitesScreen);
const EditTaskScreen = managerScreen((screens) => screens.EditTaskScreen);
const SelectTasksScreen = managerScreen((screens) => screens.SelectTasksScreen);
const CopyDayScreen = managerScreen((screens) => screens.CopyDayScreen);
const RoutinesScreen = managerScreen((screens) => screens.RoutinesScreen);
const NewGroupScreen = managerScreen((screens) => screens.NewGroupScreen);
const NewRoutineScreen = managerScreen((screens) => screens.NewRoutineScreen);
const EditGroupScreen = managerScreen((screens) => screens.EditGroupScreen);
const EditRoutineScreen = managerScreen((screens) => screens.EditRoutineScreen);
const GroupsScreen = managerScreen((screens) => screens.GroupsScreen);
const ImportScreen = managerScreen((screens) => screens.ImportScreen);
const MemberScreen = managerScreen((screens) => screens.MemberScreen);
const ReportsScreen = managerScreen((screens) => screens.ReportsScreen);
const RotaScreen = managerScreen((screens) => screens.RotaScreen);
const SlipsScreen = managerScreen((screens) => screens.SlipsScreen);
const TaskTypesScreen = managerScreen((screens) => screens.TaskTypesScreen);

const SCREEN_OPTIONS = { headerShown: false };

function useNavigationTheme() {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: usePalette().ground } };
}

/** The screens that the session allows. A change of user, company or zone starts from a clean stack. */
export function RootNavigator() {
  const t = useT();
  const session = useSession();
  const [linking] = useState(() => linkingFrom(HOMES[session.status]));
  const atWork = session.status === "atWork" ? session : null;
  const owner = atWork ? atWork.workspace.cachePrefix + atWork.workspace.zone : session.status;
  const shownRoute = useRef<string>(undefined);
  const isInCharge = atWork?.oversight.isInCharge ?? false;
  useScreensAhead(isInCharge);

  // A question belongs to the screen that asked it, and the browser's Back can leave that.
  function followRoute() {
    const key = navigationRef.getCurrentRoute()?.key;
    if (key !== shownRoute.current) cancelConfirmation();
    shownRoute.current = key;
    markRail();
    followWaitingLink();
  }

  /** By a typed address, or because that person has left a lead's groups since the screen opened. */
  function isAboutStranger(params: object = {}) {
    const { memberId }: { memberId?: UserId } = params;
    return isInCharge && memberId && !atWork?.oversight.mayLookAt(memberId);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={followRoute}
      onStateChange={followRoute}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator
        layout={({ children }) => (
          <View className="flex-1 flex-row">
            {atWork && <Rail isInCharge={isInCharge} />}
            <View className="min-w-0 flex-1">{children}</View>
          </View>
        )}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => (
          <CrashGuard screen={route.name}>
            {isAboutStranger(route.params) ? <OutOfReach why="person" /> : children}
          </CrashGuard>
        )}
      >
        <Stack.Group navigationKey={owner}>
          {session.status === "signedOut" && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </>
          )}
          {session.status === "withoutCompany" && (
            <>
              <Stack.Screen name="Join" component={JoinScreen} />
              <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
            </>
          )}
          {atWork && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Day" component={DayScreen} />
              <Stack.Screen name="Task" component={TaskScreen} />
              <Stack.Screen
                name="ReportProblem"
                component={ReportProblemScreen}
                getId={({ params }) => params?.taskId ?? "none"}
              />
              <Stack.Screen name="MyProblems" component={MyProblemsScreen} />
              <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            </>
          )}
          {isInCharge && (
            <Stack.Group navigationKey={`charge ${atWork?.demotions}`}>
              <Stack.Screen name="MemberWeek" component={MemberWeekScreen} />
              <Stack.Screen name="Member" component={MemberScreen} />
              <Stack.Screen name="AssignTask" component={AssignTaskScreen} />
              <Stack.Screen name="AllProblems" component={AllProblemsScreen} />
              <Stack.Screen name="EditTask" component={EditTaskScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="SelectTasks" component={SelectTasksScreen} />
              <Stack.Screen name="CopyDay" component={CopyDayScreen} />
              <Stack.Screen name="Routines" component={RoutinesScreen} />
              <Stack.Screen name="NewRoutine" component={NewRoutineScreen} />
              <Stack.Screen name="EditRoutine" component={EditRoutineScreen} />
              <Stack.Screen name="Rota" component={RotaScreen} />
              <Stack.Screen name="Reports" component={ReportsScreen} />
              <Stack.Screen name="MemberPerformance" component={MemberPerformanceScreen} />
            </Stack.Group>
          )}
          {atWork?.oversight.isManager && (
            <>
              <Stack.Screen name="Company" component={CompanyScreen} />
              <Stack.Screen name="Invites" component={InvitesScreen} />
              <Stack.Screen name="AddPeople" component={AddPeopleScreen} />
              <Stack.Screen name="Slips" component={SlipsScreen} />
              <Stack.Screen name="TaskTypes" component={TaskTypesScreen} />
              <Stack.Screen name="Groups" component={GroupsScreen} />
              <Stack.Screen name="NewGroup" component={NewGroupScreen} />
              <Stack.Screen name="EditGroup" component={EditGroupScreen} />
            </>
          )}
          {"account" in session && (
            <>
              <Stack.Screen name="Outbox" component={OutboxScreen} />
              <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
              <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </>
          )}
          <Stack.Screen name="Server" component={ServerScreen} />
        </Stack.Group>
        {/* Outside the group, so that a link survives finding its session expired. */}
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
