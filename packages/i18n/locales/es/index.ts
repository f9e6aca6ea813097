export const es = {
  name: "Español",
  app: () => import("./app"),
  server: () => import("./server"),
};
