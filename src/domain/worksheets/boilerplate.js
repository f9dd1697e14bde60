import { collapseWhitespace } from "../text";
import { classifyLine } from "./lineMarkers";
import { asksForAnswer } from "./phrases";

const FIELD_NAME =
  "(?:(?:student|first|last|full|your|my|today)(?:['’]s)? )?(?:name|date|class|period|teacher|score|grade|student)";
// A field is a label with a colon, a blank or both; after a colon it may be filled in.
const FIELD = `${FIELD_NAME}(?: ?:\\s{0,3}[_/ \\d]{0,30}|\\s{0,3}_[_/ \\d]{1,30})`;
const FIELD_LINE = new RegExp(`^(?:${FIELD}\\s{0,3}|${FIELD_NAME}(?:\\s{1,3}|$)){1,6}$`, "i");
const FILLED_FIELD_LINE = /^(?:(?:student )?name|date|teacher) ?:(?:\s{1,3}[^\s?_]{1,20}){1,7}$/i;
const TRAILING_FIELDS = new RegExp(`(?:\\t| {3}| (?=name ?:? ?_))(?:${FIELD}\\s{0,3}){1,4}$`, "i");
const PAGE_NUMBER = /^(?:(?:page|pg?\.) ?\d{1,3}(?: ?(?:of|\/) ?\d{1,3})?|[-–—] ?\d{1,3} ?[-–—])$/i;
const BARE_PAGE_NUMBER = /^(\d{1,3})(?: ?(?:of|\/) ?\d{1,3})?$/;
const PAGE_NOTE =
  /^(?:©|copyright (?:©|\d)|www\.\S{1,80}$|\(?continued(?: on (?:the )?(?:next page|back))?\)?$)/i;
const HORIZONTAL_RULE = /^[-–—=*~]{3,}$/;
const CONTINUED_SUFFIX = /\(?\b(?:continued|cont['’]?d?\.?)\)?$|\bpage \d{1,3}(?: of \d{1,3})?$/i;
// The first and last lines of a chat assistant's reply.
const REPLY_OPENING =
  /^(?:(?:sure|certainly|absolutely|of course|okay|great)[!,.] )?here(?:['’]s| is| are) [^.?]{0,200}\b(?:worksheet|quiz)\b[^.?]{0,200}\.?$/i;
const REPLY_CLOSING = /^(?:let me know (?:if|whether)|would you like me to|i hope this helps)\b/i;
const EDGE_LINE_COUNT = 2;

function isBoilerplate({ text }) {
  return [FIELD_LINE, FILLED_FIELD_LINE, PAGE_NUMBER, PAGE_NOTE, HORIZONTAL_RULE].some((pattern) =>
    pattern.test(text),
  );
}

function removeFixedBoilerplate(lines) {
  return lines
    .filter((line) => !isBoilerplate(line))
    .map((line) => ({ ...line, text: line.text.replace(TRAILING_FIELDS, "").trim() }));
}

function removeReplyFrame(lines) {
  if (!lines[1]?.followsEmptyLine || !REPLY_OPENING.test(lines[0].text)) return lines;
  const hasClosing = REPLY_CLOSING.test(lines.at(-1).text) && lines.at(-1).followsEmptyLine;
  return lines.slice(1, hasClosing ? -1 : undefined);
}

/** Returns the form of a header or title that is equal on every page. */
export function getHeaderKey(text) {
  const withoutPageNumber = text.replace(/(?:\t| {3})\d{1,3}$/, "").replace(CONTINUED_SUFFIX, "");
  return collapseWhitespace(withoutPageNumber.replace(/[-–—|,]/g, " ")).toLowerCase();
}

function removePageNumber(lines, pageIndex) {
  const isPageNumber = (text) => Number(BARE_PAGE_NUMBER.exec(text)?.[1]) === pageIndex + 1;
  const isAtEdge = (index) => index === 0 || index === lines.length - 1;
  return lines.filter((line, index) => !(isAtEdge(index) && isPageNumber(line.text)));
}

/** Returns the unmarked lines at the start of `lines`, up to the first marked one. */
function takeHeaderCandidates(lines) {
  const edgeLines = lines.slice(0, EDGE_LINE_COUNT);
  const contentIndex = edgeLines.findIndex(
    ({ text }) => classifyLine(text).kind !== "text" || asksForAnswer(text),
  );
  return contentIndex === -1 ? edgeLines : edgeLines.slice(0, contentIndex);
}

function findRepeatedLines(candidatesByPage) {
  const pageCounts = new Map();
  for (const lines of candidatesByPage) {
    for (const key of new Set(lines.map((line) => getHeaderKey(line.text)))) {
      pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
    }
  }
  const minPageCount = Math.max(2, candidatesByPage.length / 2);
  return candidatesByPage
    .flat()
    .filter((line) => pageCounts.get(getHeaderKey(line.text)) >= minPageCount);
}

function removeRunningLines(pages) {
  const headers = findRepeatedLines(pages.map(takeHeaderCandidates));
  const footers = findRepeatedLines(
    pages.map((lines) => takeHeaderCandidates([...lines].reverse())),
  );
  const runningLines = new Set([...headers, ...footers]);
  // The first page's header stays, because it is often the only title.
  const [firstLine] = pages[0] ?? [];
  runningLines.delete(firstLine);
  return pages.flat().filter((line) => !runningLines.has(line));
}

/**
 * Joins the pages, without Name and Date fields, page numbers, running headers and footers,
 * or the greeting and sign-off of a pasted chat reply.
 * @param {import("./textLines").Line[][]} pages
 * @returns {import("./textLines").Line[]}
 */
export function removeBoilerplate(pages) {
  const cleanPages = pages.map(removeFixedBoilerplate);
  if (pages.length === 1) return removeReplyFrame(cleanPages[0]);
  return removeRunningLines(cleanPages.map(removePageNumber).filter((lines) => lines.length > 0));
}
