export { version as release } from "../../../../package.json";
