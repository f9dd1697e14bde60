import { useState } from "react";
import { StyleSheet } from "react-native";

import { PhotoSourceButtons } from "@/components/photos/PhotoSourceButtons";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { t } from "@/i18n";

import { IconPicker } from "./IconPicker";

const PICTURE_KINDS = ["icon", "photo", "none"];

function getPictureKind({ iconKey, photoUri }) {
  if (photoUri) return "photo";
  return iconKey ? "icon" : null;
}

/** The open tab: the adult's choice, until the picture changes, as it does on undo. */
function useOpenKind(pictureKind) {
  const [state, setState] = useState({ openKind: pictureKind ?? "icon", pictureKind });
  if (state.pictureKind !== pictureKind) {
    setState({ openKind: pictureKind ?? state.openKind, pictureKind });
  }
  return [state.openKind, (openKind) => setState({ ...state, openKind })];
}

/**
 * Chooses a cell's icon or photo. Its current picture stays until another one is chosen.
 * @param {{ onAddPhoto: (source: string) => Promise<?string> }} props It returns the photo's path.
 */
export function CellPictureField({ cell, onChange, onAddPhoto }) {
  const pictureKind = getPictureKind(cell);
  const [openKind, setOpenKind] = useOpenKind(pictureKind);

  function selectKind(kind) {
    setOpenKind(kind);
    if (kind === "none" && pictureKind) onChange({ iconKey: null, photoUri: null });
  }

  function selectIcon(icon) {
    onChange({
      iconKey: icon.key,
      photoUri: null,
      label: cell.label.trim() ? cell.label : icon.name,
    });
  }

  async function addPhoto(source) {
    const photoUri = await onAddPhoto(source);
    if (photoUri) onChange({ iconKey: null, photoUri });
  }

  return (
    <Column>
      <SegmentedControl
        label={t("boards.editor.picture")}
        options={PICTURE_KINDS.map((value) => ({
          value,
          label: t(`boards.editor.pictureKinds.${value}`),
        }))}
        value={openKind}
        onChange={selectKind}
      />
      {openKind === "icon" && (
        <IconPicker label={cell.label} selectedKey={cell.iconKey} onSelect={selectIcon} />
      )}
      {openKind === "photo" && <PhotoSourceButtons fills onSelectSource={addPhoto} />}
      {openKind === "photo" && cell.photoUri && (
        <StoredPhoto
          path={cell.photoUri}
          resizeMode="contain"
          fallback={<AppText variant="secondary">{t("boards.editor.photoMissing")}</AppText>}
          style={styles.photo}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", height: 96 },
});
