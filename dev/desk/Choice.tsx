import type { ReactNode } from 'react';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
}

export function Choice<Option extends string>(props: Props<Option>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <div className="chips" role="group" aria-label={label}>
      {options.map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {option}
        </button>
      ))}
    </div>
  );
}
