import {LinearProgress} from '@rneui/themed';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({fraction, label}: ProgressBarProps) {
  return (
    <LinearProgress
      value={fraction}
      animation={false}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    />
  );
}
