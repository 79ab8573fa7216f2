import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones fly by touch alone. */
export const HAS_KEYBOARD: boolean = false;

export function useFlightKeys(_isListening: boolean): void {}

export function useDialogKeys(_onEscape: () => void): RefObject<View | null> | undefined {
  return undefined;
}
