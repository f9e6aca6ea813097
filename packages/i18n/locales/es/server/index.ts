export * from "../shared";
export * from "./mail";
export * from "./push";
export * from "./refusal";
