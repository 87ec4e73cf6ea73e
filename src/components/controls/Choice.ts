import type {IconName} from '../display/Icon';

export type ChoiceValue = string | number | null;

export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line, shown by `ChoiceSheet`. */
  description?: string;
  /** A figure after the label, shown by `PillFilters`. */
  count?: number;
}

/** The props of every control that selects one value. */
export interface ChoiceProps<Value extends ChoiceValue> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
