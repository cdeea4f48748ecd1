import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { useColours } from './theme.ts';

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: Props): ReactNode {
  const { accent, outline } = useColours();

  const box = (
    <View
      style={[
        styles.box,
        isChecked ? { backgroundColor: accent } : { borderWidth: 2, borderColor: outline },
      ]}
    >
      {isChecked && <Icon name="check" colour="onAccent" size={18} />}
    </View>
  );

  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      leading={box}
      title={label}
      trailing={false}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 26, height: 26, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
});
