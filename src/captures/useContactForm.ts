import { zodResolver } from "@hookform/resolvers/zod";
import { type ContactFields, EMPTY_CONTACT } from "@utebook/domain/contactRules";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { cardContactEntity } from "../entities/captures";
import { useSession } from "../session/contexts";
import { useFormSaver } from "../session/useFormSaver";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useOpenSettings } from "../ui/useOpenSettings";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import type { CaptureEntry } from "./captureState";
import {
  contactFormSchema,
  type ContactFormValues,
  toContactFields,
  toFormValues,
} from "./contactForm";
import { useExclusiveAction } from "./useExclusiveAction";

interface ContactFormState {
  form: UseFormReturn<ContactFormValues>;
  isSaving: boolean;
  saveRecordOnly: () => void;
  saveRecordAndPhoneContact: () => void;
  closeScreen: () => void;
}

/** The form keeps the values that it opened with, so a late result never replaces typed text. */
export function useContactForm({ capture, contact }: CaptureEntry): ContactFormState {
  const { contacts } = useServices();
  const { mode } = useSession();
  const saveRecord = useFormSaver(cardContactEntity, capture.id);
  const openSettings = useOpenSettings();
  const playErrorHaptic = useErrorHaptic();
  const runAction = useAction();
  const { isBusy: isSaving, runExclusiveAction } = useExclusiveAction();
  const showToast = useToast();
  const form = useForm({
    defaultValues: toFormValues(contact ?? capture.card ?? EMPTY_CONTACT),
    resolver: zodResolver(contactFormSchema),
    mode: "onTouched",
  });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function addPhoneContact(fields: ContactFields): Promise<void> {
    if (mode === "sample") {
      showToast({ message: "Saved to the sample books. Your phone’s contacts aren’t changed." });
    } else if ((await contacts.requestPermission()) === "granted") {
      await contacts.addContact(fields);
      showToast({ message: "Saved to your contacts and the office books." });
    } else {
      showToast({
        message: "Saved to the office books only. Contacts are turned off.",
        action: { label: "Settings", onPress: openSettings },
      });
    }
  }

  function createSubmitHandler(onSaved: (fields: ContactFields) => unknown): () => void {
    async function saveContact(fields: ContactFields): Promise<void> {
      await saveRecord({ id: capture.id, ...fields });
      await onSaved(fields);
      closeScreen();
    }
    return form.handleSubmit(
      (values) => runExclusiveAction(() => saveContact(toContactFields(values))),
      playErrorHaptic,
    );
  }

  return {
    form,
    isSaving,
    saveRecordOnly: createSubmitHandler(() => showToast({ message: "Saved to the office books." })),
    saveRecordAndPhoneContact: createSubmitHandler((fields) =>
      runAction(
        () => addPhoneContact(fields),
        "Saved to the office books only. Your phone didn’t take the contact.",
      ),
    ),
    closeScreen,
  };
}
