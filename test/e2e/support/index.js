export { expect } from "@playwright/test";

export { test } from "./fixtures";
export * from "./navigation";
export * from "./touch";
