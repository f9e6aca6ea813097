import type { ShownTask } from "@shiftpoints/pending-actions";

export function ManagerActions(_: { task: ShownTask }) {
  return null;
}
