import type { Task } from "@shiftpoints/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { requestTo } from "../data/http/request";
import { useWorkspace } from "./SessionContext";

/** A task's events, oldest first. They are fetched again when the task changes, and never stored. */
export function useTaskHistory({ id, updatedAt }: Pick<Task, "id" | "updatedAt">) {
  const { browsed, send } = useWorkspace();
  const { data, error, isFetching, refetch } = useQuery(
    {
      queryKey: ["history", id, updatedAt],
      queryFn: () => send(requestTo("GET /tasks/{id}/history", { params: { id } })),
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
    browsed.client,
  );
  return { events: data?.data.events, error, isFetching, retry: () => refetch() };
}
