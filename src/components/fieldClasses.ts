import { clsx } from 'clsx';

interface FieldState {
  isFocused: boolean;
  hasError?: boolean;
}

/** Returns the classes of the box that text, search and select fields share. */
export function getFieldClasses({ isFocused, hasError = false }: FieldState): string {
  return clsx('min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface ps-4', {
    'border-danger': hasError,
    'border-primary-text': isFocused && !hasError,
    'border-border': !isFocused && !hasError,
  });
}
