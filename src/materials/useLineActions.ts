import { type MaterialLine, materialLineEntity } from "../entities/materials";
import { useSession } from "../session/contexts";
import { useAction } from "../ui/useAction";
import { useUndoableAction } from "../ui/useUndoableAction";

/** Each resolves to whether the change was saved, and shows any failure. */
interface LineActions {
  updateLine(lineId: string, changes: Partial<MaterialLine>): Promise<boolean>;
  /** Offers Undo afterwards. */
  removeLine(line: MaterialLine): Promise<boolean>;
}

export function useLineActions(): LineActions {
  const { records } = useSession();
  const runAction = useAction();
  const runUndoableAction = useUndoableAction();
  return {
    updateLine: (lineId, changes) =>
      runAction(() =>
        records.updateRecord(materialLineEntity, lineId, (line) => ({ ...line, ...changes })),
      ),

    removeLine: (line) =>
      runUndoableAction({
        message: `Removed ${line.description}`,
        run: () => records.deleteRecord(materialLineEntity, line.id),
        undo: () => records.saveRecord(materialLineEntity, line),
      }),
  };
}
