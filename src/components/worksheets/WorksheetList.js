import { useState } from "react";

import { GatedButton } from "@/components/gate/GatedButton";
import { UnlockedBanner } from "@/components/gate/UnlockedBanner";
import { CardGrid } from "@/components/ui/CardGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { PageTitle } from "@/components/ui/PageTitle";
import { useAppStore } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { ManageWorksheet } from "./ManageWorksheet";
import { WorksheetCard } from "./WorksheetCard";

function NewWorksheetButton({ isIconOnly }) {
  return (
    <GatedButton
      variant="primary"
      icon="add"
      isIconOnly={isIconOnly}
      label={t("worksheets.list.new")}
      href="/new-worksheet"
    />
  );
}

function ListHeader({ hasWorksheets }) {
  const { isNarrow } = useScreenSize();
  const style = isNarrow && { flexGrow: 1 };
  const gradingButtons = (
    <Row wraps>
      <GatedButton
        icon="create-outline"
        label={t("worksheets.list.marking")}
        href="/marking"
        style={style}
      />
      <GatedButton
        icon="stats-chart-outline"
        label={t("worksheets.list.gradebook")}
        href="/gradebook"
        style={style}
      />
    </Row>
  );
  return (
    <Column>
      <PageTitle title={t("common.tabs.worksheets")}>
        {!isNarrow && gradingButtons}
        {hasWorksheets && <NewWorksheetButton isIconOnly={isNarrow} />}
      </PageTitle>
      {isNarrow && gradingButtons}
      <UnlockedBanner />
    </Column>
  );
}

function NoWorksheets() {
  return (
    <EmptyState
      icon="document-text"
      accent="worksheets"
      title={t("worksheets.list.empty.title")}
      text={t("worksheets.list.empty.text")}
    >
      <NewWorksheetButton />
    </EmptyState>
  );
}

export function WorksheetList({ worksheets, onRemove }) {
  const isUnlocked = useAppStore("gate", (gate) => gate.isUnlocked);
  const [managedWorksheet, setManagedWorksheet] = useState(null);
  // The menu is on a learner's screen, so it closes when the gate locks.
  if (managedWorksheet && !isUnlocked) setManagedWorksheet(null);

  return (
    <>
      <CardGrid
        sections={[{ items: worksheets }]}
        renderItem={(worksheet) => (
          <WorksheetCard worksheet={worksheet} onManage={() => setManagedWorksheet(worksheet)} />
        )}
        ListHeaderComponent={<ListHeader hasWorksheets={worksheets.length > 0} />}
        ListEmptyComponent={<NoWorksheets />}
      />
      {managedWorksheet && (
        <ManageWorksheet
          worksheet={managedWorksheet}
          onRemove={onRemove}
          onClose={() => setManagedWorksheet(null)}
        />
      )}
    </>
  );
}
