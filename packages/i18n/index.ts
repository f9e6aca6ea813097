export * from "./formats";
export * from "./isolated";
export * from "./languages";
export * from "./translator";
