import { act, fireEvent, screen } from "@testing-library/react-native";

import { toInstant } from "../factories";

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole("button", { name }));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressRadio(name) {
  await pressElement(await screen.findByRole("radio", { name }));
}

export async function openTab(name) {
  await pressElement(await screen.findByRole("tab", { name }));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressElement(await screen.findByLabelText(new RegExp(`^${fieldLabel}, `)));
  await pressElement(await screen.findByLabelText(optionLabel));
}

/** Picks `instant` in the date or time field whose label starts with `fieldLabel`. */
export async function pickDateTime(fieldLabel, instant) {
  await pressButton(new RegExp(`^${fieldLabel}.*, `));
  await act(async () => screen.getByTestId("dateTimePicker").props.onChange(new Date(instant)));
}

/** Moves the phone's clock to a Sydney wall-clock time, on Monday 11 January 2027 by default. */
export function setPhoneTime(phone, time, date?) {
  return act(async () => phone.clock.setCurrentTime(toInstant(time, date)));
}

export function setPhoneOffline(phone, isOffline) {
  return act(async () => phone.device.setOffline(isOffline));
}

export async function scanCode(phone, text, format?) {
  await screen.findByLabelText("Camera view");
  await act(async () => phone.device.scanCode(text, format));
}
