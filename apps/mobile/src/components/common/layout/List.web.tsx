import { mean, sum } from "es-toolkit/math";
import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { afterPaint } from "../../../device/afterPaint";
import { PullControl } from "../gesture/PullControl";
import type { ListProps } from "./List";
import { rowsToMount } from "./rowsToMount";

/** Which rows to mount, and how much room the others take. `follow` looks again. */
function useRowsInView(keys: string[], firstRows: number) {
  const box = useRef<HTMLDivElement>(null);
  const [heightByKey] = useState(() => new Map<string, number>());
  const firstSpan = { from: 0, to: firstRows };
  const [span, setSpan] = useState(firstSpan);
  const { from, to } = span;
  // A list that has emptied, or shrunk to end above these rows, begins again.
  if (from >= keys.length && (from > 0 || to !== firstRows)) setSpan(firstSpan);
  const heights = () => keys.map((key) => heightByKey.get(key) ?? 0);

  function measure(mounted: Element[]) {
    const measured = mounted.map((row) => row.getBoundingClientRect().height);
    const usual = mean(measured);
    for (const [index, key] of keys.entries()) {
      heightByKey.set(key, measured[index - from] ?? heightByKey.get(key) ?? usual);
    }
  }

  function spanInView() {
    const view = box.current?.parentElement?.getBoundingClientRect();
    if (!box.current || !view) return firstSpan;
    measure([...box.current.children].slice(1, -1));
    return rowsToMount(heights(), view.top - box.current.getBoundingClientRect().top, view.height);
  }

  function follow() {
    const next = spanInView();
    if (next.from !== from || next.to !== to) setSpan(next);
  }

  const followAfterPaint = useEffectEvent(() => {
    const isWhole = from === 0 && to >= keys.length;
    if (!isWhole) startTransition(follow);
  });
  const windowHeight = useWindowDimensions().height;
  // biome-ignore lint/correctness/useExhaustiveDependencies: each of them brings other rows into view
  useEffect(() => {
    afterPaint().then(() => followAfterPaint());
  }, [keys.length, windowHeight, span]);

  const all = heights();
  return { box, from, to, above: sum(all.slice(0, from)), below: sum(all.slice(to)), follow };
}

/** Stands for rows that are not mounted. The browser must hold its place by a row, not by this. */
const Gap = ({ height }: { height: number }) => <div style={{ height, overflowAnchor: "none" }} />;

/** react-native-web's FlatList measures each row apart, and commits several times as it opens. */
export function List<Row>(props: ListProps<Row>) {
  const { rows, keyOf, draw, rowClass = "", firstRows, header, footer, pull, testID } = props;
  const { box, from, to, above, below, follow } = useRowsInView(rows.map(keyOf), firstRows);

  const list = (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll it
    <div className="view scroller" tabIndex={0} data-testid={testID} onScroll={follow}>
      {header}
      {rows.length > 0 && (
        <div ref={box}>
          <Gap height={above} />
          {rows.slice(from, to).map((row) => (
            <div key={keyOf(row)} className={`view ${rowClass}`}>
              {draw(row)}
            </div>
          ))}
          <Gap height={below} />
        </div>
      )}
      {footer}
    </div>
  );
  return pull ? <PullControl {...pull}>{list}</PullControl> : list;
}
