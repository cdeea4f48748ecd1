import { potColours, type PotColour } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../ui/gradient.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Inline, Stack } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';

export function ColourChoice({
  value,
  onChange,
}: {
  value: PotColour;
  onChange: (colour: PotColour) => void;
}): ReactNode {
  const { t } = useTranslation('pots');

  return (
    <Stack gap={6}>
      <Text aria-hidden variant="label" colour="muted">
        {t('form.colour')}
      </Text>

      <Inline wraps gap={8} role="radiogroup" aria-label={t('form.colour')}>
        {potColours.map((colour) => (
          <Tappable
            key={colour}
            role="radio"
            aria-label={t(`colours.${colour}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={styles.quarter}
          >
            <Gradient name={colour} style={styles.swatch}>
              {colour === value && <Icon name="check" colour="white" />}
            </Gradient>
          </Tappable>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quarter: { flexBasis: '21%', flexGrow: 1 },
  swatch: { flex: 1, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
