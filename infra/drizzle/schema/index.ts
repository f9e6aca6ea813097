export * from "./accountSchema";
export * from "./companySchema";
export * from "./pushSchema";
export * from "./taskSchema";
