import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Row } from "./Flex";

/** The title of a Home tab. `children` are its controls, which wrap below it when space is short. */
export function PageTitle({ title, children }) {
  return (
    <Row wraps style={styles.row}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  title: { flexGrow: 1 },
});
