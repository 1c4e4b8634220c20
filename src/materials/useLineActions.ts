import { type MaterialLine, materialLineEntity } from "../entities/materials";
import { useSession } from "../session/contexts";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";

/** Each resolves to whether the change was saved, and shows any failure. */
interface LineActions {
  updateLine(lineId: string, changes: Partial<MaterialLine>): Promise<boolean>;
  /** Offers Undo afterwards. */
  removeLine(line: MaterialLine): Promise<boolean>;
}

export function useLineActions(): LineActions {
  const { records } = useSession();
  const runAction = useAction();
  const showToast = useToast();
  return {
    updateLine: (lineId, changes) =>
      runAction(() =>
        records.updateRecord(materialLineEntity, lineId, (line) => ({ ...line, ...changes })),
      ),

    removeLine: (line) =>
      runAction(async () => {
        await records.deleteRecord(materialLineEntity, line.id);
        const restoreLine = (): Promise<void> => records.saveRecord(materialLineEntity, line);
        showToast({
          message: `Removed ${line.description}`,
          action: { label: "Undo", onPress: () => runAction(restoreLine) },
        });
      }),
  };
}
