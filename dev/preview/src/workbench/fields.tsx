import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: Readonly<ToggleProps>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface NumberFieldProps {
  label: string;
  value: number;
  step: number;
  onChange: (value: number) => void;
}

export function NumberField({
  label,
  value,
  step,
  onChange,
}: Readonly<NumberFieldProps>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        step={step}
        value={Number(value.toFixed(6))}
        onChange={({ target }) =>
          Number.isFinite(target.valueAsNumber) && onChange(target.valueAsNumber)
        }
      />
    </label>
  );
}
