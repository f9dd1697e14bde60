import { LayoutMenuButton } from "@/components/spelling/LayoutSwitcher";
import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { SpellingFrame } from "@/components/spelling/SpellingScreen";
import { AppText } from "@/components/ui/AppText";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

/**
 * A working board in place of the app. It needs neither the database nor a navigator, and deletes
 * nothing.
 * @param {{ cause: "database" | "screen", error: Error, onRetry: Function }} props
 */
export function RecoveryScreen({ cause, error, onRetry }) {
  const { composer, learner } = useAppStore("session", (session) => session);
  const [retry, isRetrying] = useAction(onRetry);

  const header = (
    <Bar edge="top">
      <IconSquare icon="warning" accent="warning" size={40} />
      <Column fills gap={null}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {t(`common.recovery.${cause}Title`)}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {[learner?.name, t("common.recovery.canSpeak")].filter(Boolean).join(" · ")}
        </AppText>
      </Column>
      <LayoutMenuButton />
    </Bar>
  );
  const footer = (
    <Bar edge="bottom">
      <AppText variant="secondary" role="alert" numberOfLines={3} style={{ flex: 1 }}>
        {getErrorText(error, "common.recovery.nothingDeleted")}
      </AppText>
      <Button variant="primary" label={t("common.tryAgain")} isBusy={isRetrying} onPress={retry} />
    </Bar>
  );
  return (
    <SpellingFrame isActive header={header} footer={footer}>
      <SpellingBoard composer={composer} />
    </SpellingFrame>
  );
}
