import { findSpellingProblem, findTitleProblem } from "../lessons/customLesson";
import { collapseWhitespace } from "../text";

export const MAX_ITEM_COUNT = 50;

// Every comma separates items, except the thousands comma of a number such as 1,000.
const ITEM_SEPARATOR = /[\r\n\t;\u2028\u2029]|(?<!\d),|,(?!\d{3}(?!\d))/;
const LIST_MARKER = /^(?:[•◦▪·]\s*|[-–*]\s+|\d+[.)](?:\s+|(?=\p{L})))/u;
// A word processor puts a tab after the marker.
const MARKER_BEFORE_TAB = /^ *(?:\d+[.)]|[-–*•◦▪·])\t/gm;
// "Week 3 words:" names the list that follows it.
const LIST_HEADING = /^\s*\p{L}[^\r\n,:]{0,80}:(?=[ \t]*[\r\n]\s*\S)/u;
const SURROUNDING_QUOTES = /^["“]|["”]$/g;

function cleanItem(text) {
  const item = text.trim().replace(SURROUNDING_QUOTES, "").replace(LIST_MARKER, "");
  return collapseWhitespace(item.normalize("NFC"));
}

/** Returns the distinct items of a list that was typed or pasted as lines or with commas. */
export function parsePromptItems(text) {
  const listText = text.replace(LIST_HEADING, "").replace(MARKER_BEFORE_TAB, "");
  const items = listText.split(ITEM_SEPARATOR).map(cleanItem);
  const itemsByLowerCase = new Map();
  for (const item of items.filter(Boolean)) {
    if (!itemsByLowerCase.has(item.toLowerCase())) itemsByLowerCase.set(item.toLowerCase(), item);
  }
  return [...itemsByLowerCase.values()];
}

function findItemsProblem(items) {
  if (items.length === 0) return { reason: "itemsMissing" };
  if (items.length > MAX_ITEM_COUNT) {
    return { reason: "tooManyItems", max: MAX_ITEM_COUNT, itemCount: items.length };
  }
  return findSpellingProblem(items);
}

/** Returns, for each field of a prompt set, why it cannot be saved, or undefined. */
export function findPromptSetProblems({ name, items }) {
  return { name: findTitleProblem(name), items: findItemsProblem(items) };
}
