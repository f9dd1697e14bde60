import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { useLearner } from "@/hooks/useApp";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { VoiceRow } from "./VoiceRow";

// A device can have hundreds of voices.
const INLINE_OPTION_COUNT = 5;

export function SystemVoicesCard({ options }) {
  const { voiceId } = useLearner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inlineOptions = options.filter(
    (option, index) => index < INLINE_OPTION_COUNT || option.voiceId === voiceId,
  );
  return (
    <SectionCard title={t("voices.system.title")} description={t("voices.system.description")}>
      <Column gap="xs">
        {inlineOptions.map((option) => (
          <VoiceRow key={option.voiceId} option={option} />
        ))}
      </Column>
      {options.length > INLINE_OPTION_COUNT && (
        <Button
          label={t("voices.system.showAll", { count: options.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title={t("voices.system.title")}
          scrolls={false}
          onClose={() => setIsSheetOpen(false)}
        >
          <FlatList
            data={options}
            keyExtractor={(option) => `voice:${option.voiceId}`}
            renderItem={({ item }) => <VoiceRow option={item} />}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
