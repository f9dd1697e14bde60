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
  const { showUndoToast } = useToast();
  const learner = useLearner();
  const query = useQuery(() => scrapbook.listEntries(learner.id));

  async function restoreEntry(entry) {
    await scrapbook.restoreEntry(entry);
    await query.reload();
  }

  const [deleteEntry] = useAction(async (entry) => {
    await scrapbook.deleteEntry(entry.id);
    showUndoToast(t("scrapbook.deleted"), () => restoreEntry(entry));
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
