import { HomeHeader } from "@/components/home/HomeHeader";
import { CardGrid } from "@/components/ui/CardGrid";
import { PageTitle } from "@/components/ui/PageTitle";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/i18n";

export default function PracticeScreen() {
  return (
    <Screen isTab header={<HomeHeader />}>
      <CardGrid
        sections={[]}
        ListHeaderComponent={<PageTitle title={t("common.tabs.practice")} />}
      />
    </Screen>
  );
}
