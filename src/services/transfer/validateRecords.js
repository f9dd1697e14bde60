// The schema's constraints judge each row when it is inserted. These checks cover what they
// cannot: references that leave the file, the contents of dates and lists, and rules across rows.
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { LEARNER_DATA_TABLES } from "@/db/learnerTables";
import { AVATAR_COLORS, findNameProblem } from "@/domain/learner";
import { MAX_STEP_COUNT } from "@/domain/lessons/customLesson";
import { MAX_QUESTION_COUNT } from "@/domain/worksheets/draftRules";

import { createUnreadableError } from "../archive/zipReader";

const MAX_TEXT_LENGTH = 1024 * 1024;
const MAX_INTEGER = 2 ** 31 - 1;
const SINGLE_ROW_TABLES = ["learners", "board_settings", "board_drafts"];
const DATE_COLUMN_PATTERN = /^date$|At$/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d(\.\d+)?Z)?$/;

const TYPE_CHECKS = {
  TEXT: (value) => typeof value === "string" && value.length <= MAX_TEXT_LENGTH,
  INTEGER: (value) => Number.isInteger(value) && value >= 0 && value <= MAX_INTEGER,
  REAL: Number.isFinite,
};

export function isIsoDate(value) {
  return typeof value === "string" && ISO_DATE_PATTERN.test(value) && isValid(parseISO(value));
}

function isStringList(value) {
  if (!TYPE_CHECKS.TEXT(value)) return false;
  try {
    const items = JSON.parse(value);
    return Array.isArray(items) && items.every((item) => typeof item === "string");
  } catch (error) {
    throw createUnreadableError(`list column is not JSON: ${error.message}`, error);
  }
}

function assertRule(isMet, message) {
  if (!isMet) throw createUnreadableError(message);
}

function getValueCheck(table, column, idsByTable) {
  const parentName = table.references[column.name];
  if (parentName) return (id) => idsByTable.get(parentName).has(id);
  if (column.name === table.listColumn) return isStringList;
  if (DATE_COLUMN_PATTERN.test(column.name)) return isIsoDate;
  return TYPE_CHECKS[column.type];
}

function validateRows(table, rows, columns, idsByTable) {
  const hasColumnCount = (row) => row !== null && Object.keys(row).length === columns.length;
  assertRule(Array.isArray(rows), `${table.name} is not an array`);
  assertRule(rows.every(hasColumnCount), `${table.name} rows must have ${columns.length} columns`);

  for (const column of columns) {
    const isValidValue = getValueCheck(table, column, idsByTable);
    const index = rows.findIndex(({ [column.name]: value }) =>
      value === null ? column.isRequired : !isValidValue(value),
    );
    assertRule(index === -1, `${table.name}[${index}].${column.name} is invalid`);
  }
}

/** A value with no rows has no entry, and `undefined` fails every numeric comparison. */
function countRowsByColumn(rows, column) {
  const counts = new Map();
  for (const row of rows) counts.set(row[column], (counts.get(row[column]) ?? 0) + 1);
  return counts;
}

function validateLearner(records) {
  for (const name of SINGLE_ROW_TABLES) {
    assertRule(records[name].length === 1, `${name} must have exactly one row`);
  }
  const [{ name, avatarColor }] = records.learners;
  assertRule(findNameProblem(name, []) === null, "learner name is blank or too long");
  assertRule(AVATAR_COLORS.includes(avatarColor), "learner avatarColor is unknown");
}

function validateBoards({ boards, board_cells: cells }) {
  const boardsById = new Map(boards.map((board) => [board.id, board]));
  for (const { boardId, row, col } of cells) {
    const { rows, cols } = boardsById.get(boardId);
    assertRule(row < rows && col < cols, `cell ${row},${col} is outside its ${rows}×${cols} board`);
  }
}

function validateLessons({ lessons, lesson_steps: steps, lesson_progress: progressRows }) {
  const stepCounts = countRowsByColumn(steps, "lessonId");
  for (const { id, source, feedId } of lessons) {
    const maxCount = source === "feed" ? Infinity : MAX_STEP_COUNT;
    assertRule(stepCounts.get(id) <= maxCount, `lesson ${id} must have 1-${maxCount} steps`);
    assertRule((source === "feed") === (feedId !== null), `lesson ${id} has an invalid feedId`);
  }
  for (const { lessonId, stepIndex } of progressRows) {
    assertRule(stepIndex <= stepCounts.get(lessonId), `stepIndex ${stepIndex} is out of range`);
  }
}

function validateWorksheets({ worksheets, questions, attempts, answers }) {
  const questionCounts = countRowsByColumn(questions, "worksheetId");
  const answerCounts = countRowsByColumn(answers, "attemptId");
  const assertCount = (id, count) =>
    assertRule(count <= MAX_QUESTION_COUNT, `${id} must have 1-${MAX_QUESTION_COUNT} questions`);
  for (const { id } of worksheets) assertCount(id, questionCounts.get(id));
  for (const { id, questionIndex } of attempts) {
    assertCount(id, answerCounts.get(id));
    assertRule(
      questionIndex < answerCounts.get(id),
      `questionIndex ${questionIndex} is out of range`,
    );
  }
}

/**
 * Throws the "unreadable" error unless `records` are the complete rows of exactly one learner.
 * @param {unknown} records
 * @param {object[]} columns The result of `listColumns`.
 */
export function validateRecords(records, columns) {
  const tableCount = LEARNER_DATA_TABLES.length;
  assertRule(Object.keys(records ?? {}).length === tableCount, `expected ${tableCount} tables`);

  const idsByTable = new Map();
  for (const table of LEARNER_DATA_TABLES) {
    const rows = records[table.name];
    const tableColumns = columns.filter((column) => column.tableName === table.name);
    validateRows(table, rows, tableColumns, idsByTable);
    idsByTable.set(table.name, new Set(rows.map((row) => row.id)));
  }
  validateLearner(records);
  validateBoards(records);
  validateLessons(records);
  validateWorksheets(records);
}
