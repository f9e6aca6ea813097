import { isUpload } from "./network";
import { startScene } from "./scene";

export const LIGHTS = { id: "lights", kind: "check", label: "Lights off" };
export const FRIDGE = { id: "fridge", kind: "number", label: "Fridge", unit: "°C", min: 0, max: 5 };
export const SHELF = { id: "shelf", kind: "photo", label: "Shelf" };

/** Beside the scene's plain `task`, Ana has `log`, which asks for these steps. */
export async function startProofScene({ steps = [LIGHTS, FRIDGE, SHELF], locks, ...fields } = {}) {
  const scene = await startScene({ locks });
  const { world, phone, network, ana } = scene;
  const log = await world.assign(ana, { title: "Fridge log", steps, ...fields });
  await scene.reopen();

  return {
    ...scene,
    log,
    onServer: () => world.ok(world.maria, `GET /tasks/${log.id}`),
    edit: (change) => world.ok(world.maria, `PATCH /tasks/${log.id}`, change),
    problems: async () => (await world.ok(world.maria, "GET /problems")).problems,
    uploads: () => network.sent.filter(isUpload),

    async arrivedPhotoIds() {
      const hers = `taker_id = '${ana.userId}' and stored_at is not null`;
      return (await world.sql(`select id from task_photos where ${hers}`)).map(({ id }) => id);
    },

    /** Answers each step that is still empty. */
    async fillIn(typed = "3,5") {
      const task = phone.shows.task(log);
      for (const answer of phone.shows.answers(task)) {
        const { step } = answer;
        if (answer.done || answer.typed || answer.photoId) continue;
        if (step.kind === "photo") await phone.takePhoto(task, step);
        else await phone.answer(task, step, step.kind === "check" ? { done: true } : { typed });
      }
    },

    /** What each step's field holds. */
    fields: () =>
      phone.shows.answers(phone.shows.task(log)).map((one) => one.done ?? one.typed ?? one.photoId),
  };
}
