import { accept, reject, type Parsed } from '../rules/parsed.ts';
import { tidy } from '../rules/text.ts';

const LINK = /\b(?:pots:\/\/|https:\/\/[^\s/]{1,253}\/)ideal\/([\w-]{1,100})(?![\w-])/iu;

/** Finds a payment link, also inside a pasted message. Only its request id is believed. */
export function parseIdealLink(text: string): Parsed<string> {
  const message = tidy(text);
  if (message === '') return reject('required');

  const requestId = LINK.exec(message)?.[1];

  return requestId ? accept(requestId) : reject('ideal_link_invalid');
}
