export * from "./accountSchema";
export * from "./backupSchema";
export * from "./companySchema";
export * from "./historySchema";
export * from "./pushSchema";
export * from "./rotaSchema";
export * from "./routineSchema";
export * from "./taskSchema";
