import { FreeBoard } from "@/components/board/FreeBoard";
import { KeyButton } from "@/components/spelling/KeyButton";
import { LayoutMenuButton } from "@/components/spelling/LayoutSwitcher";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";
import { AppText } from "@/components/ui/AppText";
import { Bar } from "@/components/ui/Bar";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";

export default function TalkScreen() {
  const learner = useLearner();
  const goBack = useGoBack();

  const header = (
    <ScreenHeader icon="chatbubble-ellipses" title={t("board.talk")} subtitle={learner.name}>
      <LayoutMenuButton />
    </ScreenHeader>
  );
  const footer = (
    <Bar edge="bottom">
      <KeyButton
        id="return"
        variant="primary"
        icon="arrow-back"
        label={t("board.returnFromTalk")}
        onSelect={goBack}
      />
      <AppText variant="secondary" numberOfLines={2} style={{ flex: 1 }}>
        {t("board.talkHint")}
      </AppText>
    </Bar>
  );
  return (
    <SpellingScreen header={header} footer={footer}>
      <FreeBoard />
    </SpellingScreen>
  );
}
