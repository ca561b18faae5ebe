import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

/** The props of every control that picks one of several options. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
