export * from "./isolated";
export * from "./languages";
export * from "./translator";
