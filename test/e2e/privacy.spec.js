import { chooseFile } from "../worksheets/browser";
import { createPdf } from "../worksheets/pdfFiles";
import { expect, getKey, passGate, spellText, tapKey, test } from "./support";
import { pressButton, pressTab } from "./support/controls";
import { getCard } from "./support/lessons";
import { chooseLearnerFile, deleteOpenLearner, downloadExport } from "./support/transfer";
import { downloadAndChooseVoice } from "./support/voices";

const LEARNER_NAME = "Wilhelmina";
const ASSET_PATH_PATTERN = /^\/(favicon\.\w+|(_expo\/static|assets|ocr)\/[^?]+)?$/;
// Those that every browser sends, and the validator of the public feed, which all devices share.
const STANDARD_HEADER_PATTERN =
  /^(accept(-.+)?|cache-control|connection|host|if-none-match|pragma|referer|sec-.+|user-agent)$/;

test.use({ feedVoiceId: "zoe" });

async function addLearnerAndSpeak(page) {
  await page.goto("/");
  await passGate(page, page.getByRole("button", { name: "Add learner" }));
  await page.getByLabel("Name", { exact: true }).fill(LEARNER_NAME);
  await pressButton(page, "Save and open the board");
  await getKey(page, "speak").waitFor();
  await spellText(page, "my secret");
  await tapKey(page, "speak");
}

async function openDailyLesson(page) {
  await pressTab(page, "Lessons");
  await pressButton(page, "Refresh");
  await getCard(page, ".*Tier 1. New").first().click();
  await getKey(page, "next").waitFor();
  await pressButton(page, "Go back");
}

async function importWorksheet(page) {
  await pressTab(page, "Worksheets");
  await passGate(page, page.getByRole("button", { name: "New worksheet" }).first());
  await chooseFile(page, "PDF", await createPdf([{ columns: [["Pets", "1. Who?", "2. Why?"]] }]));
  await pressButton(page, "Save 2 questions");
  await getCard(page, "Pets, Graded").waitFor();
}

async function downloadVoiceAndReadLicense(page) {
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await pressButton(page, "Voice");
  await downloadAndChooseVoice(page, "Zoe");
  await pressButton(page, "About and privacy");
  await pressButton(page, "Licenses");
  await pressButton(page, "ajv");
  await pressButton(page, "Close");
  await pressButton(page, "Go back");
}

async function exportDeleteAndImport(page) {
  await pressButton(page, "Export, import, delete");
  const exportBytes = await downloadExport(page);
  await deleteOpenLearner(page, LEARNER_NAME);
  await expect(page.getByText(`${LEARNER_NAME} was deleted`)).toBeVisible();
  await passGate(page, page.getByRole("button", { name: "Import a learner" }));
  await chooseLearnerFile(page, exportBytes);
  await pressButton(page, "Add learner");
  await pressButton(page, "Back to learners");
  await page.getByTestId(`learner-${LEARNER_NAME}`).tap();
  await expect(page.getByTestId("message-text")).toContainText("MY SECRET");
}

test("a whole visit requests only the preview's assets and three anonymous feed paths", async ({
  page,
  context,
  baseURL,
  feedServer,
}) => {
  const requests = [];
  const socketUrls = [];
  context.on("request", (request) => requests.push(request));
  page.on("websocket", (socket) => socketUrls.push(socket.url()));

  await addLearnerAndSpeak(page);
  await openDailyLesson(page);
  await importWorksheet(page);
  await downloadVoiceAndReadLicense(page);
  await exportDeleteAndImport(page);

  const networkRequests = requests.filter((request) => !/^(blob|data):/.test(request.url()));
  const isAsset = (request) => ASSET_PATH_PATTERN.test(request.url().replace(baseURL, ""));
  const otherUrls = networkRequests
    .filter((request) => !isAsset(request))
    .map((request) => request.url().replace(/^http:\/\/127\.0\.0\.1:\d+(\/feed)?/, ""));
  expect([...new Set(otherUrls)]).toEqual([
    expect.stringMatching(/^\/lessons\?since=\d{4}-\d\d-\d\d$/),
    "/voices",
    "/voices/zoe/file",
  ]);
  expect(networkRequests.filter((request) => request.method() !== "GET")).toEqual([]);
  expect(socketUrls).toEqual([]);
  expect(await context.cookies()).toEqual([]);
  for (const request of feedServer.requests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  }
});
