import { useState, type ReactElement } from 'react';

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
  // Holds text that is not a number yet, such as an empty field or a minus sign.
  const [draft, setDraft] = useState<string>();
  return (
    <label>
      {label}
      <input
        type="number"
        step={step}
        value={draft ?? Number(value.toFixed(6))}
        onChange={({ target }) => {
          setDraft(target.value);
          if (Number.isFinite(target.valueAsNumber)) onChange(target.valueAsNumber);
        }}
        onBlur={() => setDraft(undefined)}
      />
    </label>
  );
}
