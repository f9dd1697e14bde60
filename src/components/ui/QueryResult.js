import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function LoadingIndicator() {
  const color = useColors().accents.board.line;
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={color}
      style={styles.loading}
    />
  );
}

/** Shows the loading and error states of a `useQuery` result, and otherwise `children(data)`. */
export function QueryResult({ query, children }) {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        accent="danger"
        title={t("common.errors.loadFailedTitle")}
        text={getErrorText(query.error, "common.errors.loadFailed")}
      >
        <Button variant="primary" label={t("common.tryAgain")} onPress={query.reload} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { flex: 1, minHeight: 120 },
});
