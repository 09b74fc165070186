import { useFocusEffect } from 'expo-router';
import {
  type KeyboardEvent,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { Role } from 'react-native';

const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function moveInGroup(control: HTMLElement, role: Role, step: number): void {
  const group = [...(control.parentElement?.querySelectorAll<HTMLElement>(`[role=${role}]`) ?? [])];
  const next = group.at((group.indexOf(control) + step) % group.length);
  next?.focus();
  if (role === 'radio') next?.click();
}

/** React Native for Web gives Space only to buttons, and the arrows to nothing. */
export function keysOf(role: Role): object {
  if (role === 'button') return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = role === 'radio' || role === 'tab' ? ARROW_STEPS[event.key] : undefined;
      if (event.altKey || event.metaKey || (!step && event.key !== ' ')) return;
      event.preventDefault();
      if (step) moveInGroup(event.currentTarget, role, step);
      else if (!event.repeat) event.currentTarget.click();
    },
  };
}

/** A new screen starts at its header. One that is uncovered resumes where the focus left it. */
export function useScreenFocus(header: RefObject<HTMLElement | null>): void {
  const last = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = header.current?.closest('main');
      const remember = ({ target }: FocusEvent): void => {
        last.current = target as HTMLElement;
      };
      if (!screen?.contains(document.activeElement))
        (last.current?.isConnected ? last : header).current?.focus({ preventScroll: true });
      screen?.addEventListener('focusin', remember);
      return () => screen?.removeEventListener('focusin', remember);
    }, [header]),
  );
}

/** The modal's own return of focus looks too late, when a field inside may have taken it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
