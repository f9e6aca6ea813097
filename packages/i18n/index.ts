export * from "./formats";
export * from "./isolated";
export * from "./languages";
export * from "./phrase";
export * from "./translator";
