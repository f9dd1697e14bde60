import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { t } from "@/i18n";

const MODES = ["graded", "practice"];

function PassageField({ value, rowCount, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  if (value !== "" && !isOpen) setIsOpen(true);
  if (!isOpen) {
    const label = t("worksheets.review.addPassage");
    return <Button icon="reader-outline" label={label} onPress={() => setIsOpen(true)} />;
  }
  return (
    <TextField
      label={t("worksheets.review.passageLabel")}
      value={value}
      rowCount={rowCount}
      rows={rowCount}
      {...fieldProps}
    />
  );
}

/** The import's notices, and the worksheet's title, mode and passage. */
export function WorksheetDetails({ editor, notices, passageRowCount }) {
  const { draft, changeDetails, getProblemText } = editor;
  return (
    <Column gap="lg">
      {notices.map(({ code, values }) => (
        <Banner
          key={code}
          icon="information-circle-outline"
          text={t(`worksheets.notices.${code}`, values)}
        />
      ))}
      <TextField
        label={t("worksheets.review.titleLabel")}
        value={draft.title}
        error={getProblemText("title")}
        autoCapitalize="words"
        onChangeText={(title) => changeDetails({ title })}
      />
      <Column gap="sm">
        <SegmentedControl
          label={t("worksheets.review.modeLabel")}
          options={MODES.map((value) => ({ value, label: t(`worksheets.modes.${value}`) }))}
          value={draft.mode}
          onChange={(mode) => changeDetails({ mode })}
        />
        <AppText variant="secondary">{t(`worksheets.review.modeHints.${draft.mode}`)}</AppText>
      </Column>
      <PassageField
        value={draft.passage}
        rowCount={passageRowCount}
        error={getProblemText("passage")}
        onChangeText={(passage) => changeDetails({ passage })}
      />
    </Column>
  );
}
