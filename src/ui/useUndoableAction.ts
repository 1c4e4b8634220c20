import { useToast } from "./Toast";
import { useAction } from "./useAction";

interface UndoableAction {
  /** The toast's text once `run` has succeeded. */
  message: string;
  run: () => Promise<void>;
  undo: () => Promise<void>;
}

/** Like `useAction`, with a toast that offers Undo after the write. */
export function useUndoableAction(): (action: UndoableAction) => Promise<boolean> {
  const runAction = useAction();
  const showToast = useToast();
  return async ({ message, run, undo }) => {
    const isSaved = await runAction(run);
    if (isSaved) {
      showToast({ message, action: { label: "Undo", onPress: () => runAction(undo) } });
    }
    return isSaved;
  };
}
