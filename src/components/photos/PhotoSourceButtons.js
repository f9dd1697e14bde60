import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useApp";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { CAMERA_DENIED_KEY } from "@/services/photos.service";

/** Explains a failed photo action, with a link to the system's Settings for a denied camera. */
export function PhotoErrorBanner({ error }) {
  const { adapters, systemSheets } = useServices();
  const [openSettings] = useAction(() => systemSheets.present(adapters.system.openSettings));
  const isDenied = error.translationKey === CAMERA_DENIED_KEY;
  const action = isDenied ? { label: t("common.openSettings"), onPress: openSettings } : undefined;
  return <Banner text={getErrorText(error)} action={action} />;
}

/**
 * "Take photo" and "Choose photo", followed by `children`, and the error of the last attempt.
 * `fills` stretches the two buttons across the row.
 * @param {{ onSelectSource: (source: "camera" | "library") => Promise<void> }} props
 */
export function PhotoSourceButtons({ onSelectSource, fills, children }) {
  const [error, setError] = useState(null);
  const [selectSource, isBusy] = useAction((source) => {
    setError(null);
    return onSelectSource(source);
  }, setError);
  const buttonStyle = fills && { flexGrow: 1 };

  return (
    <Column>
      <Row wraps gap="sm">
        <Button
          icon="camera-outline"
          label={t("common.takePhoto")}
          isDisabled={isBusy}
          style={buttonStyle}
          onPress={() => selectSource("camera")}
        />
        <Button
          icon="images-outline"
          label={t("common.choosePhoto")}
          isDisabled={isBusy}
          style={buttonStyle}
          onPress={() => selectSource("library")}
        />
        {children}
      </Row>
      {error && <PhotoErrorBanner error={error} />}
    </Column>
  );
}
