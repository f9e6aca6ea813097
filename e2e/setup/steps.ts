import { JPEG } from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import type { Page } from "playwright-core";

import { openPhone, startTestServer } from ".";
import { text as textOn } from "./locators";

type Words = string | RegExp;

/** Chromium opens a file input for some seconds after a tap. Safari does so only while it is handled. */
function watchNextTap() {
  window.onclick = ({ isTrusted }) => {
    if (isTrusted) window.wasOpenedWithinTap = !!document.querySelector("input[type=file]");
  };
}

/** What a person does on a page. Screens further down the stack are out of her reach. */
export function stepsOn(page: Page) {
  const text = (words: Words) => textOn(page, words);
  const control = (name: Words, role = "button") => page.getByRole(role, { name, exact: true });
  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

  async function tap(...names: Words[]) {
    for (const name of names) await control(name).tap();
  }
  async function fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await field(label).fill(value);
  }

  return {
    text,
    control,
    field,
    tap,
    fill,
    see: (words: Words) => text(words).first().waitFor(),
    openTab: (name: string) => control(name, "tab").tap(),

    /** Waits for the line that says so. It moves the screen down, so an earlier tap could miss. */
    async loseSignal() {
      await page.context().setOffline(true);
      await text(/^(Couldn't refresh|No se pudo actualizar)/)
        .first()
        .waitFor();
    },

    async signUp(name: string, email: string) {
      await tap("Sign up");
      await fill({ Name: name, "E-mail": email, Password: "correct horse" });
      await tap("Sign up");
    },

    /** Taps a button that opens the camera, and takes a picture. */
    async shoot(name: Words) {
      const camera = page.waitForEvent("filechooser");
      await page.evaluate(watchNextTap);
      await tap(name);
      if (!(await page.evaluate(() => window.wasOpenedWithinTap))) {
        throw new Error("The camera was not opened within the tap");
      }
      await (await camera).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: JPEG });
    },

    async chooseAssignee(name: string) {
      await tap(/^Assignee: /);
      await page.getByRole("dialog").getByText(name, { exact: true }).tap();
    },

    /** The next such request reaches the server, and its answer is lost. */
    async loseNextAnswer(method: string, path: RegExp) {
      let isLost = false;
      await page.context().route(path, async (route) => {
        if (isLost || route.request().method() !== method) return route.fallback();
        isLost = true;
        await route.fetch();
        await route.abort();
      });
    },

    /** From now on only writes get through, so a screen can be right only by their answers. */
    cutOffReads: () =>
      page
        .context()
        .route(/\/(week|team|task-types)(\?|$)/, (route) =>
          route.request().method() === "GET" ? route.abort() : route.fallback(),
        ),
  };
}

export async function openApp(server, options = {}) {
  const phone = await openPhone(server, { serviceWorker: false, ...options });
  await phone.page.goto("");
  return { ...phone, ...stepsOn(phone.page) };
}

/** A company of Maria and Ana, set up further by `prepare`, with Maria's phone on Team. */
export async function openAsManager(
  prepare = async (_company) => ({}),
  phoneOptions = {},
  serverOptions = {},
) {
  const server = await startTestServer(serverOptions);
  const maria = await server.createCompany();
  const company = { server, maria, ana: await server.hire(maria) };
  const prepared = await prepare(company);
  const app = await openApp(server, phoneOptions);
  await app.signIn(maria);
  await app.untilStarted();
  await app.openTab("Team");
  await app.see("Hotel Demo");
  return { ...company, ...prepared, app };
}
