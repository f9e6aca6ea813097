export * from "./badge";
export * from "./departed";
export * from "./field";
export * from "./notFound";
export * from "./validation";
