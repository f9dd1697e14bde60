import { useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useSettings } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { describeBoardPages } from "@/print/boardPage";

import { getLayoutName } from "./boardText";
import { PaperPage } from "./PaperPage";

/** Shows the pages of a built-in or custom `layout`, and opens the system's print sheet. */
export function PrintPreviewSheet({ layout, onClose }) {
  const { boards } = useServices();
  const learner = useLearner();
  const { showQuickWords } = useSettings();
  const { isShort } = useScreenSize();
  const [error, setError] = useState(null);
  const names = { learnerName: learner.name, boardName: getLayoutName(layout) };
  const title = t("boards.print.pageTitle", names);
  const pages = describeBoardPages(layout, { title, showQuickWords });

  const [printPages, isPrinting] = useAction(() => {
    setError(null);
    return boards.printBoardPages(pages);
  }, setError);

  const actions = (
    <>
      <Button label={t("common.close")} onPress={onClose} />
      <Button
        variant="primary"
        icon="print-outline"
        label={t("boards.print.action")}
        isBusy={isPrinting}
        onPress={printPages}
      />
    </>
  );
  return (
    <Sheet
      title={t("boards.print.title")}
      maxWidth={isShort ? 480 : 840}
      actions={actions}
      onClose={onClose}
    >
      {error && <Banner accent="danger" text={getErrorText(error, "boards.print.failed")} />}
      <AppText variant="secondary">{t("boards.print.pageCount", { count: pages.length })}</AppText>
      {pages.map((page) => (
        <View key={page.title} accessible role="img" aria-label={page.title} tabIndex={0}>
          <PaperPage {...page} />
        </View>
      ))}
    </Sheet>
  );
}
