import { t } from "@/i18n";

const MAX_LISTED_LABEL_COUNT = 12;

export function getLayoutName({ kind, name }) {
  if (kind !== "custom") return t(`board.layouts.${kind}`);
  return name || t("boards.untitled");
}

export function describeGridSize({ rows, cols, cells }) {
  return `${t("boards.size", { rows, cols })} · ${t("boards.cellCount", { count: cells.length })}`;
}

export function describePosition({ row, col }) {
  return t("boards.editor.position", { row: row + 1, col: col + 1 });
}

/** Quotes the first labels, and counts the rest. */
export function formatLabelList(labels) {
  const listedLabels = labels
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((label) =>
      label ? t("boards.notices.quotedLabel", { label }) : t("boards.editor.noLabel"),
    )
    .join(", ");
  const count = labels.length - MAX_LISTED_LABEL_COUNT;
  return count > 0 ? t("boards.notices.moreLabels", { labels: listedLabels, count }) : listedLabels;
}

export function describeNotice({ type, labels = [], ...values }) {
  return t(`boards.notices.${type}`, { ...values, labels: formatLabelList(labels) });
}
