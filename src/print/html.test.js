import { html } from "./html";

test("escapes markup characters in an interpolated value", () => {
  expect(String(html`<p>${`<script>"'&`}</p>`)).toBe("<p>&lt;script&gt;&quot;&#39;&amp;</p>");
});

test("concatenates nested templates without escaping them again", () => {
  const items = ["a&b", 0].map((value) => html`<i>${value}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe("<p><i>a&amp;b</i><i>0</i></p>");
});
