export * from "./acceptance";
export * from "./action";
export * from "./completion";
export * from "./drain";
export * from "./overlay";
export * from "./queue";
export * from "./storage";
export * from "./waiting";
