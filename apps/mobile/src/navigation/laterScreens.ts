// On the web these are loaded after the first screen is drawn: see lazyScreens.web.tsx.
// Week, Day, Task Detail and the unsent work are not here, so that no work waits for more code.

export { ChangeEmailScreen } from "../components/account/ChangeEmailScreen";
export { ChangeNameScreen } from "../components/account/ChangeNameScreen";
export { ChangePasswordScreen } from "../components/account/ChangePasswordScreen";
export { CreateCompanyScreen } from "../components/account/CreateCompanyScreen";
export { DeleteAccountScreen } from "../components/account/DeleteAccountScreen";
export { ForgotPasswordScreen } from "../components/account/ForgotPasswordScreen";
export { JoinScreen } from "../components/account/JoinScreen";
export { NewPasswordScreen } from "../components/account/NewPasswordScreen";
export { ServerScreen } from "../components/account/ServerScreen";
export { SignInLinkScreen } from "../components/account/SignInLinkScreen";
export { SignInScreen } from "../components/account/SignInScreen";
export { SignUpScreen } from "../components/account/SignUpScreen";
export { NotificationSettingsScreen } from "../components/notifications/NotificationSettingsScreen";
export {
  MemberPerformanceScreen,
  PerformanceScreen,
} from "../components/performance/PerformanceScreen";
export { MyProblemsScreen } from "../components/problems/MyProblemsScreen";
export { ReportProblemScreen } from "../components/problems/ReportProblemScreen";
export { ProfileScreen } from "../components/profile/ProfileScreen";
