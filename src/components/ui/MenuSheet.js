import { Column } from "./Flex";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

/** A sheet of `items`, each the props of a `ListRow`. Choosing one closes the sheet first. */
export function MenuSheet({ title, items, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="xs">
        {items.map(({ id, onPress, ...rowProps }) => (
          <ListRow
            key={id ?? rowProps.label}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
}
