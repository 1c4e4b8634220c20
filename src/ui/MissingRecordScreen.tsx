import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { StackHeader } from "./Header";
import { navigateBack } from "./navigation";
import { Screen, ScrollBody } from "./Screen";

/** Shown in place of a screen whose record has been deleted. `noun` is capitalised: "Shift". */
export function MissingRecordScreen({ noun }: { noun: string }): ReactNode {
  return (
    <Screen
      header={<StackHeader title={noun} />}
      footer={<Button label="Go back" onPress={navigateBack} />}
    >
      <ScrollBody>
        <EmptyState
          icon={QuestionIcon}
          title={`This ${noun.toLowerCase()} isn’t here`}
          message="It may have been removed on this phone or at the office."
        />
      </ScrollBody>
    </Screen>
  );
}
