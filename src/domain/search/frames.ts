import { readTypedReference } from '../typed-reference';

/** What people type around the words that they want. */
const QUESTIONS = [
  /^(?:what|where) (?:does|did) (?:the bible|scripture|it) (?:say|teach) (?:about )?(?=\S)/i,
  /^what (?:does|did) (?:god|jesus) (?:say|teach) about (?=\S)/i,
  /^(?:(?:a|the|that) )?(?:bible )?(?:verse|scripture|passage)s? (?:about|on|for|that says?) (?=\S)/i,
  / (?:(?:bible )?verses?|in the bible)\W*$/i,
];

/** The shape of the reference that comes with a pasted verse, such as "1 Thess. 5:16-18 (ESV)". */
const REFERENCE = /\b(?:[123] ?)?[A-Za-z]+\.? ?\d+:\d+(?:[-–]\d+)?(?: \(?[A-Z]{3,4}\b)?/g;

/** "Bible verses about hope" is a search for "hope", and "Jesus wept John 11:35" for "Jesus wept". */
export function withoutFrame(typed: string): string {
  const words = typed
    .replace(/\p{Cf}/gu, '')
    .replace(REFERENCE, (found) => (readTypedReference(found).kind === 'books' ? found : ''));
  return QUESTIONS.reduce((text, question) => text.replace(question, ''), words);
}
