import { potNameKey } from '../rules/text.ts';
import { potColours, type Pot, type PotColour } from './endpoints.ts';

export function isPotNameTaken(name: string, otherPots: Pot[]): boolean {
  return otherPots.some((pot) => potNameKey(pot.name) === potNameKey(name));
}

/** The colour that the fewest pots have, so that a new pot stands out. */
export function nextPotColour(pots: Pot[]): PotColour {
  const uses = (colour: PotColour): number => pots.filter((pot) => pot.colour === colour).length;

  return potColours.reduce((rarest, colour) => (uses(colour) < uses(rarest) ? colour : rarest));
}
