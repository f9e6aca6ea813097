import { dirname } from "node:path/posix";

/** One file importing another. Both are paths from the root of an app's source. */
export type Import = { from: string; to: string };

/**
 * An app's folders from the top down: each imports only from its own line and those below it.
 * The folders of a line marked `apart` do not import each other either.
 * `name/*` stands for each folder in `name`, and "." for the files at the root.
 */
export type Layers = (string[] | { apart: string[] })[];

/** The folder that a file counts under, and that folder's line. The closest pattern wins. */
function placeOf(file: string, layers: Layers) {
  const lines = layers.map((line) => ("apart" in line ? line.apart : line));
  const names = dirname(file).split("/");
  for (let depth = names.length; depth > 0; depth--) {
    const folder = names.slice(0, depth).join("/");
    const siblings = depth > 1 ? `${dirname(folder)}/*` : `${folder}/*`;
    for (const pattern of [folder, siblings]) {
      const line = lines.findIndex((patterns) => patterns.includes(pattern));
      if (line !== -1) return { folder, line, isApart: !Array.isArray(layers[line]) };
    }
  }
  throw new Error(`${file} is in no layer`);
}

/** For each folder, the folders that it imports, with one import as an example. */
type Graph = Map<string, Map<string, Import>>;

/** The imports that lead from one folder to another, if any do. */
function findPath(graph: Graph, from: string, to: string, seen: Set<string>): Import[] | null {
  if (from === to) return [];
  seen.add(from);
  for (const [next, step] of graph.get(from) ?? []) {
    const rest = seen.has(next) ? null : findPath(graph, next, to, seen);
    if (rest) return [step, ...rest];
  }
  return null;
}

const describe = ({ from, to }: Import) => `${from} imports ${to}`;

/** Names each upward or sideways import, and each import that closes a cycle of folders. */
export function findLayerFaults(imports: Import[], layers: Layers): string[] {
  const faults: string[] = [];
  const graph: Graph = new Map();

  for (const step of imports) {
    const from = placeOf(step.from, layers);
    const to = placeOf(step.to, layers);
    if (from.folder === to.folder) continue;
    if (to.line < from.line) {
      faults.push(`Upward: ${describe(step)}`);
    } else if (to.line === from.line && from.isApart) {
      faults.push(`Sideways: ${describe(step)}`);
    } else {
      const wayBack = findPath(graph, to.folder, from.folder, new Set());
      if (wayBack) faults.push(`Cycle: ${[step, ...wayBack].map(describe).join(", and ")}`);
      else graph.set(from.folder, new Map(graph.get(from.folder)).set(to.folder, step));
    }
  }
  return faults;
}
