import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

export function PasteForm({ text, onChangeText, onImport, onBack }) {
  const { worksheetImport } = useServices();
  const { name } = useLearner();
  const { isShort } = useScreenSize();
  const [error, setError] = useState(null);
  const [importText] = useAction(() => onImport(worksheetImport.importPastedText(text)), setError);
  const rowCount = isShort ? 6 : 16;

  function changeText(nextText) {
    setError(null);
    onChangeText(nextText);
  }

  const header = (
    <ScreenHeader
      icon="clipboard"
      accent="worksheets"
      title={t("worksheets.paste.title")}
      subtitle={t("worksheets.sources.subtitle", { name })}
      onBack={onBack}
    />
  );
  const footer = (
    <Bar edge="bottom" isActionBar>
      <Button
        variant="primary"
        icon="arrow-forward"
        label={t("worksheets.paste.continue")}
        isDisabled={text.trim() === ""}
        onPress={importText}
      />
    </Bar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {error ? (
          <Banner text={getErrorText(error)} />
        ) : (
          <AppText>{t("worksheets.paste.help")}</AppText>
        )}
        <TextField
          label={t("worksheets.paste.label")}
          placeholder={t("worksheets.paste.placeholder")}
          value={text}
          rowCount={rowCount}
          rows={rowCount}
          autoCorrect={false}
          onChangeText={changeText}
        />
      </ScrollBody>
    </Screen>
  );
}
