import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Sheet } from "@/components/ui/Sheet";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { loadLicenses } from "@/services/licenses.service";
import { SPACING } from "@/theme/tokens";

function LicenseSheet({ work, onClose }) {
  const paragraphs = (work.text || t("about.licenses.noText", work)).split("\n\n");
  return (
    <Sheet title={work.name} maxWidth={760} scrolls={false} onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={paragraphs}
        contentContainerStyle={styles.paragraphs}
        renderItem={({ item }) => <AppText variant="secondary">{item}</AppText>}
      />
    </Sheet>
  );
}

export default function LicensesScreen() {
  const query = useQuery(loadLicenses);
  const [openWork, setOpenWork] = useState(null);

  const renderWork = ({ item: work }) => (
    <ListRow
      label={work.name}
      description={[work.version, work.license].filter(Boolean).join(" · ")}
      trailingIcon="chevron-forward"
      onPress={() => setOpenWork(work)}
    />
  );
  const header = (
    <ScreenHeader
      icon="ribbon"
      accent="settings"
      title={t("about.licenses.title")}
      subtitle={query.data && t("about.licenses.count", { count: query.data.length })}
    />
  );
  return (
    <Screen header={header}>
      <QueryResult query={query}>
        {(works) => (
          <FlatList
            data={works}
            initialNumToRender={20}
            renderItem={renderWork}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryResult>
      {openWork && <LicenseSheet work={openWork} onClose={() => setOpenWork(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: "center", width: "100%", maxWidth: 760, padding: SPACING.md },
  paragraphs: { gap: SPACING.md },
});
