import { View } from "react-native";

import { useAppStore } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useComposerActions } from "@/hooks/useComposerActions";
import { useKeyboardCharacters } from "@/hooks/useKeyTarget";

import { ActionKey } from "./ActionKey";
import { EditKeys } from "./EditKeys";
import { KeyGrid } from "./KeyGrid";
import { MessageBar } from "./MessageBar";
import { QuickWords } from "./QuickWords";

/**
 * The keys, message bar and quick words of every spelling screen. Put it in a `SpellingScreen`.
 * @param {object} props
 * @param {object} props.composer From `useComposer`, or the session's.
 * @param {import("@/domain/layouts").Layout} [props.layout] Defaults to the learner's own.
 * @param {object} [props.primaryKey] `ActionKey` props for the Save or Done key.
 * @param {import("react").ReactNode} [props.topRow] The question.
 * @param {import("react").ReactNode} [props.topRowKeys] Keys that position themselves in
 *   `geometry.topRow`, instead of `topRow`.
 * @param {(text: string) => void} [props.onSpeak] Called when the Speak key starts the message.
 * @param {Function} [props.getSegments] See `MessageBar`.
 * @param {string} [props.hintCharacter] The key to outline, or " " for Space.
 * @param {{ character: string }} [props.pageRequest] Each new object turns the stencil to the page
 *   of that character.
 */
export function SpellingBoard(props) {
  const { composer, primaryKey, topRow, topRowKeys, getSegments, placeholder, hintCharacter } =
    props;
  const geometry = useBoardGeometry();
  const learnerLayout = useAppStore("session", (session) => session.layout);
  const actions = useComposerActions(composer);
  useKeyboardCharacters(actions.typeCell);

  return (
    <>
      {topRow && <View style={[{ position: "absolute" }, geometry.topRow]}>{topRow}</View>}
      {topRowKeys}
      <MessageBar
        composer={composer}
        rect={topRow || topRowKeys ? geometry.message : geometry.expandedMessage}
        isCompact={geometry.isCompact}
        getSegments={getSegments}
        placeholder={placeholder}
      />
      <KeyGrid
        layout={props.layout ?? learnerLayout}
        geometry={geometry}
        hintCharacter={hintCharacter}
        pageRequest={props.pageRequest}
        onSelectCell={actions.typeCell}
      />
      <EditKeys
        composer={composer}
        actions={actions}
        geometry={geometry}
        onSpeak={props.onSpeak}
        isSpaceHinted={hintCharacter === " "}
      />
      {primaryKey && <ActionKey {...primaryKey} rect={geometry.primary} />}
      <QuickWords rects={geometry.quickWords} />
    </>
  );
}
