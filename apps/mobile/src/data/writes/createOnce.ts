import { newId } from "../../device/newId";
import { isSame } from "../answers/resource";
import { ApiRefusal } from "../http/apiError";

type Records<Values, Id> = {
  /** Must make nothing new for an id that is stored already. */
  create: (records: (Values & { id: Id })[]) => Promise<unknown>;
  remove: (ids: Id[]) => Promise<unknown>;
};

/**
 * One form's tries at creating some records. They end as the last try has them, each once: a try
 * that may have got through is repeated with the same ids, or taken back if the form has changed.
 */
export function createOnce<Values extends object, Id extends string>({
  create,
  remove,
}: Records<Values, Id>) {
  let unsettled: { values: Values[]; records: (Values & { id: Id })[] } | undefined;

  async function takeBack() {
    if (unsettled) await remove(unsettled.records.map(({ id }) => id));
    unsettled = undefined;
  }

  return async (values: Values[]) => {
    if (!isSame(unsettled?.values, values)) await takeBack();
    unsettled ??= { values, records: values.map((each) => ({ ...each, id: newId() as Id })) };
    try {
      await create(unsettled.records);
      unsettled = undefined;
    } catch (error) {
      // The refusal must be told. What cannot be taken back now is at the next try.
      if (error instanceof ApiRefusal) await takeBack().catch(() => undefined);
      throw error;
    }
  };
}
