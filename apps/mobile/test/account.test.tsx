import { screen, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";

import { backend, press, restartApp, signIn, startApp, type } from "./setup";
import { phoneSettings } from "./setup/phoneSettings";

test("on a phone without a named zone, Create Company asks for one and finds it by city", async () => {
  phoneSettings.timeZone = null;
  const maria = await backend.signUp("Maria");
  await startApp();
  await signIn(maria);
  await press("Create a company");
  await type("Company name", "Hotel Demo");
  await press("Create company");
  await screen.findByText("Time zone is required");

  await press("Time zone: Choose a time zone");
  await type("Search", "mumbai");
  await press(/^Asia\/Kolkata/);
  await press("Create company");

  await screen.findByRole("button", { name: "New invite code" });
  expect((await backend.ok(maria, "GET /me")).company.timeZone).toBe("Asia/Kolkata");
});

test("a reset link that starts the app leads to a new password and on to Sign-in", async () => {
  const ana = await backend.hire(await backend.createCompany());
  await startApp();
  await press("Forgot password?");
  await type("E-mail", ana.email);
  await press("Send reset link");
  await screen.findByText("Check your mail");
  const token = await waitFor(async () => {
    const mail = (await backend.mail()).find(({ to }) => to === ana.email);
    return mail.text.match(/token=(\S+)/)[1];
  });

  getLinkingURL.mockReturnValueOnce(`shiftpoints://reset?token=${token}`);
  await restartApp();
  await type("New password", "a new password");
  await press("Save password");
  await screen.findByText("Password changed. Sign in with the new one.");

  await signIn({ ...ana, password: "a new password" });
  expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
});

test("an invite link that starts the app leads through sign-up into the company", async () => {
  const { code } = await backend.ok(await backend.createCompany(), "POST /invites");
  getLinkingURL.mockReturnValueOnce(`shiftpoints://join/${code}`);
  await startApp();

  await type("Name", "Ana");
  await type("E-mail", "invited@example.com");
  await type("Password", "correct horse");
  await press("Sign up");

  expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
});
