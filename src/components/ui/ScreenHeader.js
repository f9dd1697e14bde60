import { Children } from "react";

import { useGoBack } from "@/hooks/useGoBack";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { AppText } from "./AppText";
import { Bar } from "./Bar";
import { Button } from "./Button";
import { Column } from "./Flex";
import { IconSquare } from "./Icon";

/** Back button, icon square, title and subtitle. `children` are the actions on the right. */
export function ScreenHeader({ icon, accent, title, subtitle, onBack, children }) {
  const goBack = useGoBack();
  const { isNarrow } = useScreenSize();
  const hasRoomForIcon = !isNarrow || Children.toArray(children).length < 2;
  return (
    <Bar edge="top">
      <Button isIconOnly icon="arrow-back" label={t("common.goBack")} onPress={onBack ?? goBack} />
      {hasRoomForIcon && <IconSquare icon={icon} accent={accent} size={40} />}
      <Column fills gap={null}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Bar>
  );
}
