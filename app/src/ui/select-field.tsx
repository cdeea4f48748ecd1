import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Picker, type Option } from './picker.tsx';
import { Inline } from './stack.tsx';
import { Tappable } from './tappable.tsx';
import { fieldBox } from './text-field.tsx';
import { Text } from './text.tsx';
import { size, useColours } from './theme.ts';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Looks like a text field, and opens a sheet of options. */
export function SelectField<Value>({ label, ...choice }: Props<Value>): ReactNode {
  const { outline, surface } = useColours();
  const chosen = choice.options.find(({ value }) => value === choice.value);

  return (
    <Picker title={label} {...choice}>
      {(open) => (
        <Tappable onPress={open} style={{ gap: 6 }}>
          <Text variant="label" colour="muted">
            {label}
          </Text>
          <Inline
            style={[
              fieldBox,
              { paddingRight: size.gap, borderColor: outline, backgroundColor: surface },
            ]}
          >
            <Text style={{ flex: 1 }}>{chosen?.title}</Text>
            <Icon name="expand" colour="muted" />
          </Inline>
        </Tappable>
      )}
    </Picker>
  );
}
