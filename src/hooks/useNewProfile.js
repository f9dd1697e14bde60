import { useEffect, useState } from "react";

import { getLeastUsedColor } from "@/domain/learner";

import { useServices, useToast } from "./useApp";
import { useQuery } from "./useQuery";

const EMPTY_PROFILE = { name: "", tier: 1, avatarUri: null };
const EDITOR_ID = "new-learner";

/** The unsaved profile of a new learner. It is restored if Android interrupted `addPhoto`. */
export function useNewProfile() {
  const { interruptedEdits, learners, photos } = useServices();
  const { showError } = useToast();
  const { data: otherLearners = [] } = useQuery(learners.listLearners);
  const [fields, setProfile] = useState(EMPTY_PROFILE);
  const profile = { avatarColor: getLeastUsedColor(otherLearners), ...fields };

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
