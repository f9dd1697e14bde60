export * from "./app";
export * from "./device";
export * from "./keys";
