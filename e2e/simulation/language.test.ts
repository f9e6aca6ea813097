import { expect, test } from "vitest";

import { storageKeys } from "../../apps/mobile/src/data/cache/storageKeys";
import { currentLanguage, loadTranslator } from "../../apps/mobile/src/strings/i18n";
import { createPhone } from "./rig/phone";
import { startScene } from "./rig/scene";
import { idle } from "./rig/time";

// Reading a module takes real time, which the rig does not wait for.
await loadTranslator("es");

const isSaving = ({ route }) => route === "PATCH /me";
const languageOf = async (world, person) => (await world.ok(person, "GET /me")).user.language;

async function phoneIn(world, ...languageTags) {
  const phone = Object.assign(createPhone(world), { languageTags });
  await phone.restart();
  return phone;
}

test.each([
  [["es-MX"], "es"],
  [["es-419"], "es"],
  [["fr-CA"], "en"],
  [["fr-CA", "es-US", "en-US"], "es"],
])("a phone in %s shows %s, and her account follows", async (tags, language) => {
  const { world } = await startScene();
  const phone = await phoneIn(world, ...tags);
  expect(currentLanguage()).toBe(language);

  await phone.signIn(world.ben);
  expect([currentLanguage(), await languageOf(world, world.ben)]).toEqual([language, language]);
  expect(phone.network.sent.filter(isSaving)).toHaveLength(language === "en" ? 0 : 1);
});

test("a choice made offline outlives a restart, and is sent once the server answers", async () => {
  const { world, phone, network, ana, reopen } = await startScene();
  await phone.setOnline(false);
  await phone.session.language.choose("es");
  await reopen();
  expect([currentLanguage(), await languageOf(world, ana)]).toEqual(["es", "en"]);

  await phone.setOnline(true);
  await network.settle();
  expect([currentLanguage(), await languageOf(world, ana)]).toEqual(["es", "es"]);

  network.sent.length = 0;
  await reopen();
  expect(network.sent.filter(isSaving)).toEqual([]);
});

test("a choice taken back while it is on its way ends as her last", async () => {
  const { world, phone, network, ana } = await startScene();
  await phone.session.language.choose("es");
  await idle();
  await phone.session.language.choose("en");
  await network.settle();

  expect(network.sent.filter(isSaving).map(({ body }) => body.language)).toEqual(["es", "en"]);
  expect([currentLanguage(), await languageOf(world, ana)]).toEqual(["en", "en"]);
});

test("a choice on another phone is followed, also against this phone's own language", async () => {
  const { world } = await startScene();
  const phone = await phoneIn(world, "es-MX");
  await phone.signIn(world.ben);
  await Promise.all([phone.workspace.refresh(), phone.network.settle()]);
  await world.ok(world.ben, "PATCH /me", { language: "en" });
  await phone.restart();
  await phone.network.settle();

  expect([currentLanguage(), await languageOf(world, world.ben)]).toEqual(["en", "en"]);
});

test("she follows her phone when that is set to another language", async () => {
  const { world, phone, ana, reopen } = await startScene();
  phone.languageTags = ["es-MX"];
  await reopen();

  expect([currentLanguage(), await languageOf(world, ana)]).toEqual(["es", "es"]);
});

test("on a shared phone each has her own, and a choice on Sign-in goes to the next", async () => {
  const { world, phone, network, ana } = await startScene();
  async function handTo(person, choice?) {
    await Promise.all([phone.signOut(), network.settle()]);
    if (choice) await phone.session.language.choose(choice);
    await phone.signIn(person);
    return [currentLanguage(), await languageOf(world, person)];
  }

  expect(await handTo(ana, "es")).toEqual(["es", "es"]);
  expect(await handTo(world.ben)).toEqual(["en", "en"]);
  expect(await handTo(ana)).toEqual(["es", "es"]);
  expect(await handTo(ana, "en")).toEqual(["en", "en"]);
});

test("refused work is reworded offline", async () => {
  const { world, phone, task, tap } = await startScene();
  await world.ok(world.maria, `DELETE /tasks/${task.id}`);
  await (await tap(task)).deliver();
  const card = () => JSON.stringify(phone.shows.card(phone.actions[0]));
  expect(card()).toContain("your manager");

  await phone.setOnline(false);
  await phone.session.language.choose("es");
  expect(card()).toContain("gerente");
  expect(card()).not.toContain("your manager");
});

test("a deleted account leaves no choice on the phone", async () => {
  const { phone, disk, ana } = await startScene();
  expect(disk.items.get(storageKeys.language)).toContain(ana.userId);
  await phone.session.forgetDeleted(ana.userId);
  expect(disk.items.has(storageKeys.language)).toBe(false);
});
