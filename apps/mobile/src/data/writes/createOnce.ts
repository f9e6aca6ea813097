import type { ZodMiniType } from "zod/mini";

import { newId } from "../../device/newId";
import { ApiRefusal } from "../http/apiError";
import { isSame } from "../http/copy";

type Records<Values, Id> = {
  idSchema: ZodMiniType<Id>;
  /** Must make nothing new for an id that is stored already. */
  create: (records: (Values & { id: Id })[]) => Promise<unknown>;
  remove: (ids: Id[]) => Promise<unknown>;
};

/**
 * One form's tries at creating some records. They end as the last try has them, each once: a try
 * that may have got through is repeated with the same ids, or taken back if the form has changed.
 */
export function createOnce<Values extends object, Id extends string>({
  idSchema,
  create,
  remove,
}: Records<Values, Id>) {
  let unconfirmed: { values: Values[]; records: (Values & { id: Id })[] } | undefined;

  async function takeBack() {
    if (unconfirmed) await remove(unconfirmed.records.map(({ id }) => id));
    unconfirmed = undefined;
  }

  return async (values: Values[]) => {
    if (!isSame(unconfirmed?.values, values)) await takeBack();
    unconfirmed ??= {
      values,
      records: values.map((each) => ({ ...each, id: idSchema.parse(newId()) })),
    };
    try {
      await create(unconfirmed.records);
      unconfirmed = undefined;
    } catch (error) {
      // The refusal must be told. What cannot be taken back now is at the next try.
      if (error instanceof ApiRefusal) await takeBack().catch(() => undefined);
      throw error;
    }
  };
}
