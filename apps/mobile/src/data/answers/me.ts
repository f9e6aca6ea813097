import { requestTo } from "../http/request";

/** Kept with the session rather than in a company's cache, since it says which company. */
export const meRequest = requestTo("GET /me");
