import {fireEventAsync, screen, userEvent} from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openDrawerItem(label: string) {
  await pressButton('Open menu');
  await pressControl('menuitem', label);
}
