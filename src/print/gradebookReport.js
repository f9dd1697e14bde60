import { filterByStatus, summarizeGradebook } from "@/domain/grading/gradebook";
import { isBlankAnswer } from "@/domain/grading/scoring";
import { t } from "@/i18n";
import { formatAdultHelp, formatAttemptResult, formatPercent } from "@/i18n/attemptText";
import { formatFullDate } from "@/i18n/dates";

import { html } from "./html";
import { REPORT_STYLES } from "./reportStyles";
import { renderScoreChart } from "./scoreChartSvg";

const ATTEMPT_HEADINGS = [
  "gradebook.worksheet",
  "report.attempt",
  "gradebook.date",
  "report.adultHelp",
  "report.score",
];
const WORKSHEET_HEADINGS = [
  "gradebook.worksheet",
  "gradebook.attempts",
  "gradebook.date",
  "gradebook.latestScore",
];

function formatPeriod(attempts) {
  const [first, last] = [attempts.at(-1), attempts[0]].map(({ submittedAt }) =>
    formatFullDate(submittedAt),
  );
  return t(first === last ? "grading.report.day" : "grading.report.period", { first, last });
}

function renderHeader(learner, attempts, printedAt) {
  const period = attempts.length > 0 && formatPeriod(attempts);
  return html`<header>
    <div>
      <p class="label">${t("common.appName")} · ${t("grading.report.title")}</p>
      <h1>${learner.name}</h1>
    </div>
    <div class="note">
      <p>${period}</p>
      <p>${t("grading.report.printedOn", { date: formatFullDate(printedAt) })}</p>
    </div>
  </header>`;
}

function renderFigures({ averagePercent, markedAttempts, waitingCount }) {
  return html`<div class="figures">
    <p><strong>${formatPercent(averagePercent)}</strong>${t("grading.gradebook.average")}</p>
    <p><strong>${markedAttempts.length}</strong>${t("grading.gradebook.markedCount")}</p>
    <p><strong>${waitingCount}</strong>${t("grading.gradebook.waitingCount")}</p>
  </div>`;
}

/** The caption is a row of `thead`, so that the learner's name repeats on every page. */
function renderTable(caption, headingKeys, bodies) {
  return html`<table>
    <thead>
      <tr>
        <th class="caption" colspan="${headingKeys.length}">${caption}</th>
      </tr>
      <tr>
        ${headingKeys.map((key) => html`<th>${t(`grading.${key}`)}</th>`)}
      </tr>
    </thead>
    ${bodies}
  </table>`;
}

function renderRow(cells, attempt) {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
    <td class="score">${formatAttemptResult(attempt)}</td>
  </tr>`;
}

function renderWorksheet({ title, attemptCount, shownAttempt }) {
  const cells = [title, attemptCount, formatFullDate(shownAttempt.submittedAt)];
  return html`<tbody>
    ${renderRow(cells, shownAttempt)}
  </tbody>`;
}

function renderComment(answer) {
  const answerText = isBlankAnswer(answer) ? t("grading.marking.blank") : answer.text;
  const context = `${answer.prompt.replace(/\s+/g, " ")} ${t("grading.report.answer")} ${answerText}`;
  const comment = `${t("grading.report.comment")} ${answer.comment}`;
  const content = [html`<p class="note">${context}</p>`, html`<p>${comment}</p>`];
  return html`<tr class="comment">
    <td colspan="${ATTEMPT_HEADINGS.length}">${content}</td>
  </tr>`;
}

function renderAttempt(attempt, commentedAnswers) {
  const { id, title, number, submittedAt, adultHelp } = attempt;
  const cells = [title, number, formatFullDate(submittedAt), formatAdultHelp(adultHelp)];
  const comments = commentedAnswers.filter(({ attemptId }) => attemptId === id).map(renderComment);
  return html`<tbody>
    ${renderRow(cells, attempt)}${comments}
  </tbody>`;
}

function renderTables(learner, rows, attempts, commentedAnswers) {
  if (attempts.length === 0) return html`<h2>${t("grading.report.empty")}</h2>`;
  const getCaption = (key) => `${t(`grading.report.${key}`)} · ${learner.name}`;
  const attemptBodies = attempts.map((attempt) => renderAttempt(attempt, commentedAnswers));
  return [
    renderTable(getCaption("worksheets"), WORKSHEET_HEADINGS, rows.map(renderWorksheet)),
    renderTable(getCaption("allAttempts"), ATTEMPT_HEADINGS, attemptBodies),
  ];
}

function renderFooter(voidedCount) {
  const voidedNote = voidedCount > 0 && t("grading.report.voidedCount", { count: voidedCount });
  return html`<footer class="note">
    <p>${t("grading.report.method")} ${voidedNote}</p>
    <div class="signatures">
      <p>${t("grading.report.signature")}</p>
      <p>${t("grading.gradebook.date")}</p>
    </div>
  </footer>`;
}

/**
 * Returns the HTML document of a learner's report. Voided and unfinished attempts are left out.
 * @param {object} report
 * @param {object[]} report.attempts The learner's graded attempts, newest first.
 * @param {{ attemptId: string, prompt: string, text: string, comment: string }[]} report.commentedAnswers
 * @param {string} report.printedAt An ISO 8601 timestamp.
 */
export function renderGradebookReport({ learner, attempts, commentedAnswers, printedAt }) {
  const countedAttempts = filterByStatus(attempts, "marked", "submitted");
  const gradebook = summarizeGradebook(countedAttempts);
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${learner.name} · ${t("grading.report.title")}</title>
          ${REPORT_STYLES}
        </head>
        <body>
          ${renderHeader(learner, countedAttempts, printedAt)} ${renderFigures(gradebook)}
          <h2>${t("grading.chart.title")}</h2>
          ${renderScoreChart(gradebook.markedAttempts)}
          ${renderTables(learner, gradebook.rows, countedAttempts, commentedAnswers)}
          ${renderFooter(filterByStatus(attempts, "voided").length)}
        </body>
      </html>`,
  );
}
