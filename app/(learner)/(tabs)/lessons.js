import { HomeHeader } from "@/components/home/HomeHeader";
import { CardGrid } from "@/components/ui/CardGrid";
import { PageTitle } from "@/components/ui/PageTitle";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/i18n";

export default function LessonsScreen() {
  return (
    <Screen isTab header={<HomeHeader />}>
      <CardGrid
        sections={[]}
        ListHeaderComponent={<PageTitle title={t("common.tabs.lessons")} />}
      />
    </Screen>
  );
}
