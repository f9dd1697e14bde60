import Papa from "papaparse";

import { collapseWhitespace } from "../text";
import { cleanAnswer } from "./inlineAnswers";
import { classifyLine } from "./lineMarkers";
import { asksForAnswer } from "./phrases";

const DELIMITERS = ["\t", "|", ";", ","];
const PROMPT_HEADER = /^(?:questions?(?: text)?|prompts?|problems?|clues?|q)$/i;
const HEADER_WORD = /\b(?:question|prompt|problem|clue|q\b)/i;
const ANSWER_HEADER = /^(?:(?:correct|expected) )?(?:answers?|solutions?|expected|a)$/i;
const CHOICE_HEADER = /^(?:(?:choice|option) [a-h1-8]|[a-h])$/i;
const NUMBER_CELL = /^\(?\d{1,3}[.)]?$/;
const MAX_HEADER_ROW_INDEX = 10;
const MAX_COLUMN_COUNT = 10;

function readRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
  // Text that was never a spreadsheet can start a line with a quotation.
  const rows = errors.length > 0 ? text.split("\n").map((line) => line.split(delimiter)) : data;
  return rows
    .map((cells) => cells.map(collapseWhitespace))
    .filter((cells) => cells.some((cell) => /[^-:]/.test(cell)));
}

function toQuestion(promptCell, answerCell = "") {
  const { kind, body } = classifyLine(promptCell);
  return { prompt: kind === "question" ? body : promptCell, expected: cleanAnswer(answerCell) };
}

function joinCells(rows) {
  return rows.map((cells) => cells.filter(Boolean).join(" ")).join("\n");
}

function readTableWithHeader(rows) {
  const findColumn = (cells, pattern) => cells.findIndex((cell) => pattern.test(cell));
  const headerIndex = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .findIndex((cells) => [PROMPT_HEADER, ANSWER_HEADER].every((p) => findColumn(cells, p) >= 0));
  if (headerIndex === -1) return null;

  const header = rows[headerIndex];
  const promptIndex = findColumn(header, PROMPT_HEADER);
  const answerIndex = header.findLastIndex((cell) => ANSWER_HEADER.test(cell));
  const choiceIndexes = header
    .slice(0, MAX_COLUMN_COUNT)
    .flatMap((cell, index) => (CHOICE_HEADER.test(cell) && index !== answerIndex ? [index] : []));
  const questions = rows
    .slice(headerIndex + 1)
    .filter((cells) => cells[promptIndex] !== header[promptIndex])
    .map((cells) => {
      const { prompt, expected } = toQuestion(cells[promptIndex] ?? "", cells[answerIndex]);
      const choices = choiceIndexes
        .map((cellIndex, index) => cells[cellIndex] && `${"abcdefgh"[index]}) ${cells[cellIndex]}`)
        .filter(Boolean);
      return { prompt: [prompt, ...choices].join("\n"), expected };
    })
    .filter(({ prompt, expected }) => prompt !== "" || expected !== null);
  return { leadingText: joinCells(rows.slice(0, headerIndex)), questions };
}

function readTableWithoutHeader(allRows, delimiter) {
  const rows = allRows
    .map((cells) => cells.filter(Boolean))
    .map((cells) => (cells.length > 2 && NUMBER_CELL.test(cells[0]) ? cells.slice(1) : cells));
  const occursInProse = delimiter === "," || delimiter === ";";
  const isPair = (cells) =>
    cells.length === 2 &&
    classifyLine(cells[0]).body !== "" &&
    !NUMBER_CELL.test(cells[0]) &&
    classifyLine(cells[1]).kind === "text" &&
    !asksForAnswer(cells[1]) &&
    (!occursInProse || asksForAnswer(cells[0]));
  const firstPairIndex = rows.findIndex(isPair);
  const bodyRows = rows.slice(firstPairIndex);
  const isUnanswered = (cells) => cells.length === 1 && /[?=.]$/.test(cells[0]);
  const isTable = bodyRows.every((cells) => isPair(cells) || isUnanswered(cells));
  if (firstPairIndex === -1 || !isTable || bodyRows.filter(isPair).length < rows.length / 2) {
    return null;
  }
  const firstIndex = rows.findIndex((cells) => isPair(cells) || asksForAnswer(cells[0]));
  const questions = rows.slice(firstIndex).map((cells) => toQuestion(cells[0], cells[1]));
  return { leadingText: joinCells(rows.slice(0, firstIndex)), questions };
}

/**
 * Reads questions and answers from spreadsheet columns or a Markdown table.
 * @param {string} text Normalized text.
 * @returns {{ leadingText: string, questions: object[] } | null} Null if `text` is not a table.
 */
export function readQuestionTable(text) {
  const lines = text.split("\n").filter((line) => line.trim() !== "");
  const hasHeader = lines.slice(0, MAX_HEADER_ROW_INDEX).some((line) => HEADER_WORD.test(line));
  const couldSeparateColumns = (delimiter) =>
    hasHeader || lines.filter((line) => line.includes(delimiter)).length >= lines.length / 3;

  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    if (!couldSeparateColumns(delimiter)) continue;
    const rows = readRows(text, delimiter);
    const table = readTableWithHeader(rows) ?? readTableWithoutHeader(rows, delimiter);
    if (table) return table;
  }
  if (!hasHeader) return null;
  // A table in a PDF has gaps between its columns. So do other lines, so it needs its header.
  return readTableWithHeader(readRows(text.replace(/ {3,}/g, "\t"), "\t"));
}
