import { StyleSheet } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { PageTitle } from "@/components/ui/PageTitle";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TIERS } from "@/domain/learner";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

export function listTierOptions() {
  return TIERS.map((tier) => ({
    value: tier,
    label: String(tier),
    accessibilityLabel: t("common.tier", { tier }),
  }));
}

export function NewLessonButton(buttonProps) {
  return (
    <GatedButton
      variant="primary"
      accent="lessons"
      icon="add"
      label={t("lessons.newLesson")}
      href="/edit-lesson"
      {...buttonProps}
    />
  );
}

/** The title, filters and offline banner of the Lessons tab. `sync` is from `useLessonSync`. */
export function LessonListHeader({ filter, onChangeFilter, sync }) {
  const { isNarrow, width } = useScreenSize();
  const isFeed = filter.source === "feed";
  const isIconOnly = width < 1000;

  const tierChips = (
    <SegmentedControl
      label={t("lessons.tier")}
      options={[{ value: null, label: t("lessons.allTiers") }, ...listTierOptions()]}
      value={filter.tier}
      onChange={(tier) => onChangeFilter({ ...filter, tier })}
      style={isNarrow && styles.fill}
    />
  );
  const sourceTabs = (
    <SegmentedControl
      label={t("lessons.source")}
      options={["feed", "custom"].map((value) => ({ value, label: t(`lessons.sources.${value}`) }))}
      value={filter.source}
      onChange={(source) => onChangeFilter({ ...filter, source })}
    />
  );

  return (
    <Column>
      <PageTitle title={t("common.tabs.lessons")}>
        {!isNarrow && tierChips}
        {sourceTabs}
        {isNarrow && tierChips}
        {isFeed ? (
          <Button
            icon="refresh"
            label={t("lessons.refresh")}
            isIconOnly={isIconOnly}
            isBusy={sync.isSyncing}
            onPress={sync.syncLessons}
            style={!isIconOnly && styles.action}
          />
        ) : (
          <NewLessonButton isIconOnly={isIconOnly} style={!isIconOnly && styles.action} />
        )}
      </PageTitle>
      {isFeed && sync.isOffline && (
        <Banner
          icon="cloud-offline-outline"
          title={t("lessons.offline.title")}
          text={t("lessons.offline.text")}
          action={{ label: t("common.tryAgain"), onPress: sync.syncLessons }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // Equal widths keep the filters still when the tab changes.
  action: { minWidth: 160 },
});
