import { accountRoutes } from "./accountRoutes";
import { batchRoutes } from "./batchRoutes";
import { companyRoutes } from "./companyRoutes";
import { departureRoutes } from "./departureRoutes";
import { flagRoutes } from "./flagRoutes";
import { groupRoutes } from "./groupRoutes";
import { importRoutes } from "./importRoutes";
import { photoRoutes } from "./photoRoutes";
import { problemRoutes } from "./problemRoutes";
import { pushRoutes } from "./pushRoutes";
import { queryRoutes } from "./queryRoutes";
import { reportRoutes } from "./reportRoutes";
import { rotaRoutes } from "./rotaRoutes";
import { routineRoutes } from "./routineRoutes";
import { serverRoutes } from "./serverRoutes";
import { taskPhotoRoutes } from "./taskPhotoRoutes";
import { taskRoutes } from "./taskRoutes";
import { teamRoutes } from "./teamRoutes";

/** The whole API. The server answers it, the app calls it, and OpenAPI is made from it. */
export const ROUTES = {
  ...accountRoutes,
  ...companyRoutes,
  ...departureRoutes,
  ...teamRoutes,
  ...groupRoutes,
  ...rotaRoutes,
  ...taskRoutes,
  ...flagRoutes,
  ...problemRoutes,
  ...batchRoutes,
  ...importRoutes,
  ...routineRoutes,
  ...queryRoutes,
  ...reportRoutes,
  ...photoRoutes,
  ...taskPhotoRoutes,
  ...pushRoutes,
  ...serverRoutes,
};
export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

export * from "./accountRoutes";
export * from "./batchRoutes";
export * from "./companyRoutes";
export * from "./departureRoutes";
export * from "./flagRoutes";
export * from "./groupRoutes";
export * from "./importRoutes";
export * from "./photoRoutes";
export * from "./problemRoutes";
export * from "./pushRoutes";
export * from "./queryRoutes";
export * from "./reportRoutes";
export * from "./rotaRoutes";
export {
  type Audience,
  CSV,
  HTML,
  JPEG,
  type Route,
  type RouteTable,
  type StreamedFile,
  splitRouteName,
  streamedBytes,
  XLSX,
} from "./route";
export * from "./routineRoutes";
export * from "./serverRoutes";
export * from "./taskPhotoRoutes";
export * from "./taskRoutes";
export * from "./teamRoutes";
