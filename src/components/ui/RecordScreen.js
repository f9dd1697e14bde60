import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { QueryResult } from "./QueryResult";
import { Screen } from "./Screen";

export function MissingItem() {
  const goBack = useGoBack("/");
  return (
    <EmptyState
      icon="help"
      accent="settings"
      title={t("common.missing.title")}
      text={t("common.missing.text")}
    >
      <Button variant="primary" label={t("common.goBack")} onPress={goBack} />
    </EmptyState>
  );
}

/**
 * For a route that shows one record: renders the whole screen `children(record)` once `query` has
 * it, and until then the loading, error or not-found state.
 */
export function RecordScreen({ query, children }) {
  const goBack = useGoBack("/");
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryResult query={query}>{() => <MissingItem />}</QueryResult>
      {query.error && <Button variant="plain" label={t("common.goBack")} onPress={goBack} />}
    </Screen>
  );
}
