import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColours } from './theme.ts';

const bar = { height: 6, borderRadius: 3 };

/** Decoration: the text beside it says the same. */
export function ProgressBar({
  percent,
  isOnGradient,
}: {
  percent: number;
  isOnGradient?: boolean;
}): ReactNode {
  const colours = useColours();
  const [track, fill] = isOnGradient
    ? [colours.track, colours.white]
    : [colours.line, colours.accent];

  return (
    <View aria-hidden style={[bar, { backgroundColor: track }]}>
      <View style={[bar, { backgroundColor: fill, width: `${Math.min(percent, 100)}%` }]} />
    </View>
  );
}
