import { expect, test } from "./support";

test("answers a route with the app's page", async ({ request }) => {
  const response = await request.get("/settings/voice", { headers: { Accept: "text/html" } });

  expect(await response.text()).toContain('<div id="root">');
});

test("answers a missing asset with 404", async ({ request }) => {
  const response = await request.get("/assets/missing.png");

  expect(response.status()).toBe(404);
});

test("answers /feed with 502 without a feed server", async ({ request }) => {
  const response = await request.get("/feed/voices");

  expect(response.status()).toBe(502);
});
