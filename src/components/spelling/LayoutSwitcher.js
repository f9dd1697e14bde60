import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { BUILT_IN_LAYOUTS } from "@/domain/layouts";
import { useAppStore } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { KeyButton } from "./KeyButton";

const CUSTOM_OPTION = "custom";

function listBuiltInOptions() {
  return Object.keys(BUILT_IN_LAYOUTS).map((id) => ({ id, name: t(`board.layouts.${id}`) }));
}

function LayoutMenu({ title, layouts, selectedId, onSelect, onClose, children }) {
  const items = layouts.map(({ id, name }) => ({
    id,
    label: name,
    role: "radio",
    isSelected: id === selectedId,
    trailingIcon: id === selectedId ? "checkmark" : undefined,
    onPress: () => onSelect(id),
  }));
  return (
    <MenuSheet title={title} items={items} onClose={onClose}>
      {children}
    </MenuSheet>
  );
}

/**
 * One key that opens the list of layouts.
 * @param {object} props
 * @param {object} [props.layout] The layout on show, when auto swap has replaced the learner's.
 * @param {Function} [props.onSelect] Called after the learner chooses a layout.
 */
export function LayoutMenuButton({ layout, onSelect }) {
  const session = useAppStore("session", (state) => state);
  const { isNarrow } = useScreenSize();
  const [isOpen, setIsOpen] = useState(false);
  const { id, kind } = layout ?? session.layout;
  const name = t(`board.${isNarrow ? "shortLayouts" : "layouts"}.${kind}`);

  function selectLayout(layoutId) {
    session.selectLayout(layoutId);
    onSelect?.(layoutId);
  }

  return (
    <>
      <KeyButton
        id="layout"
        label={name}
        accessibilityLabel={t("board.changeLayout", { name })}
        trailingIcon={isNarrow ? undefined : "chevron-down"}
        onSelect={() => setIsOpen(true)}
      />
      {isOpen && (
        <LayoutMenu
          title={t("board.layoutMenuTitle")}
          layouts={[...listBuiltInOptions(), ...session.customBoards]}
          selectedId={id}
          onSelect={selectLayout}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The Board's switcher: every layout side by side where they fit, and otherwise a menu. */
export function LayoutSwitcher() {
  const { layout, customBoards, selectLayout } = useAppStore("session", (state) => state);
  const { isWide } = useScreenSize();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!isWide) return <LayoutMenuButton />;

  const options = [
    ...listBuiltInOptions().map(({ id, name }) => ({ value: id, label: name })),
    { value: CUSTOM_OPTION, label: t("board.layouts.custom"), trailingIcon: "chevron-down" },
  ];
  return (
    <>
      <SegmentedControl
        label={t("board.layoutMenuTitle")}
        options={options}
        value={layout.kind}
        onChange={(value) => (value === CUSTOM_OPTION ? setIsMenuOpen(true) : selectLayout(value))}
      />
      {isMenuOpen && (
        <LayoutMenu
          title={t("board.layouts.custom")}
          layouts={customBoards}
          selectedId={layout.id}
          onSelect={selectLayout}
          onClose={() => setIsMenuOpen(false)}
        >
          {customBoards.length === 0 && <AppText>{t("board.noCustomBoards")}</AppText>}
        </LayoutMenu>
      )}
    </>
  );
}
