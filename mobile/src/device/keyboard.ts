import type { RefObject } from 'react';
import type { Role, View } from 'react-native';

// A phone's system works controls and moves the focus by itself. A browser needs help.

export const keysOf: (role: Role) => object = () => ({});

export const useScreenFocus: (header: RefObject<View | null>) => void = () => undefined;

export const useFocusReturn: () => void = () => undefined;
