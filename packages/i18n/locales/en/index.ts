export const en = {
  name: "English",
  app: () => import("./app"),
  server: () => import("./server"),
};
