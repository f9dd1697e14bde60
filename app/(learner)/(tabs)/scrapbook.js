import { HomeHeader } from "@/components/home/HomeHeader";
import { EntryList } from "@/components/scrapbook/EntryList";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";

export default function ScrapbookScreen() {
  const { scrapbook } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();
  const query = useQuery(() => scrapbook.listEntries(learner.id));

  const [restoreEntry] = useAction(async (entry) => {
    await scrapbook.restoreEntry(entry);
    await query.reload();
  });

  const [deleteEntry] = useAction(async (entry) => {
    await scrapbook.deleteEntry(entry.id);
    const action = { label: t("common.undo"), onPress: () => restoreEntry(entry) };
    showToast(t("scrapbook.deleted"), { tone: "info", action });
    await query.reload();
  });

  return (
    <Screen isTab header={<HomeHeader />}>
      <QueryResult query={query}>
        {(entries) => <EntryList entries={entries} onDelete={deleteEntry} />}
      </QueryResult>
    </Screen>
  );
}
