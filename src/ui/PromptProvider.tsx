import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { Button, type ButtonVariant } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

export interface PromptAction {
  label: string;
  variant?: ButtonVariant;
  /** Omit it for an action that only closes the prompt. */
  onPress?: () => void;
}

interface Prompt {
  title: string;
  message: string;
  /** Shown top to bottom. The primary action is the safe one. */
  actions: PromptAction[];
}

type ShowPrompt = (prompt: Prompt) => void;

const PromptContext = createContext<ShowPrompt | null>(null);

export function PromptProvider({ children }: { children: ReactNode }): ReactNode {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const closePrompt = useCallback(() => setPrompt(null), []);

  // A screen reader reads the dialog as it opens, but not a prompt that replaces one inside it.
  const wasOpen = useRef(false);
  const promptText = prompt && `${prompt.title} ${prompt.message}`;
  useEffect(() => {
    if (promptText && wasOpen.current) {
      AccessibilityInfo.announceForAccessibility(promptText);
    }
    wasOpen.current = promptText !== null;
  }, [promptText]);

  function runAction(action: PromptAction): void {
    closePrompt();
    action.onPress?.();
  }

  return (
    <PromptContext value={setPrompt}>
      {children}
      {prompt && (
        <Dialog title={prompt.title} onDismiss={closePrompt}>
          <Text color="muted">{prompt.message}</Text>
          {prompt.actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.variant}
              onPress={() => runAction(action)}
            />
          ))}
        </Dialog>
      )}
    </PromptContext>
  );
}

/** Returns a function that asks the worker a question in a dialog. */
export function usePrompt(): ShowPrompt {
  const showPrompt = useContext(PromptContext);
  if (!showPrompt) {
    throw new Error("usePrompt requires a PromptProvider");
  }
  return showPrompt;
}
