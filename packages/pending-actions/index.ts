export * from "./action";
export * from "./drain";
export * from "./overlay";
export * from "./queue";
export * from "./storage";
