import { useEffect, useState } from "react";

import { AVATAR_COLORS } from "@/domain/learner";

import { useServices, useToast } from "./useApp";

const EMPTY_PROFILE = { name: "", tier: 1, avatarColor: AVATAR_COLORS[0], avatarUri: null };
const EDITOR_ID = "new-learner";

/** The unsaved profile of a new learner. It is restored if Android interrupted `addPhoto`. */
export function useNewProfile() {
  const { interruptedEdits, photos } = useServices();
  const { showError } = useToast();
  const [profile, setProfile] = useState(EMPTY_PROFILE);

  useEffect(() => {
    interruptedEdits.takeEdit(EDITOR_ID).then((edit) => {
      if (edit) setProfile({ ...edit.state, avatarUri: edit.photoPath ?? edit.state.avatarUri });
    }, showError);
  }, [interruptedEdits, showError]);

  function addPhoto(source) {
    const edit = { editorId: EDITOR_ID, state: profile };
    return interruptedEdits.keepEditDuring(edit, () => photos.addPhoto(source));
  }

  return { profile, setProfile, addPhoto };
}
