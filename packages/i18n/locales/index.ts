// One line a language, by its ISO 639-1 code.
export { en } from "./en";
export { es } from "./es";
