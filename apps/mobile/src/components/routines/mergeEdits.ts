import { isSame } from "../../data/http/copy";

/** `opened` is where both began, `mine` is in the form, and `theirs` was saved meanwhile. */
type Versions<Value> = { opened: Value; mine: Value; theirs: Value };

function mergeFields<Fields extends object>({ opened, mine, theirs }: Versions<Fields>): Fields {
  const merged = { ...theirs };
  for (const field of Object.keys(mine) as (keyof Fields)[]) {
    if (!isSame(mine[field], opened[field])) merged[field] = mine[field];
  }
  return merged;
}

function mergeItems<Item extends { id: string }>(lists: Versions<Item[]>): Item[] {
  const find = (list: Item[], { id }: Item) => list.find((item) => item.id === id);
  const kept = lists.mine.flatMap((mine) => {
    const [opened, theirs] = [find(lists.opened, mine), find(lists.theirs, mine)];
    if (opened && theirs) return [mergeFields({ opened, mine, theirs })];
    const wasOnlyRemovedByThem = isSame(opened, mine);
    return wasOnlyRemovedByThem ? [] : [mine];
  });
  const added = lists.theirs.filter((item) => !find(lists.opened, item) && !find(lists.mine, item));
  return [...kept, ...added];
}

/** Keeps all that this manager changed, and takes everything else from the other's save. */
export function mergeEdits<Form extends { items: { id: string }[] }>(forms: Versions<Form>): Form {
  const { opened, mine, theirs } = forms;
  const items = mergeItems({ opened: opened.items, mine: mine.items, theirs: theirs.items });
  return { ...mergeFields(forms), items };
}
