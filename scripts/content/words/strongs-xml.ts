import { XMLParser } from 'fast-xml-parser';

import type { StrongsId, WordLanguage } from '@/types/words';

import { readInput } from '../inputs';

export type SourceEntry = {
  id: StrongsId;
  language: WordLanguage;
  lemma: string;
  transliteration: string;
  pronunciation: string;
  definition: string;
  kjvUsage: string;
};

/** An element, or a run of text, which has the name `#text`. */
type XmlNode = {
  name: string;
  text: string;
  attributes: Record<string, string>;
  children: XmlNode[];
};
type ParsedNode = Record<string, unknown> & { '#text'?: string; ':@'?: XmlNode['attributes'] };

const HEBREW_XML = 'node_modules/strongs/hebrew/StrongHebrewG.xml';
const GREEK_XML = 'node_modules/strongs/greek/StrongsGreekDictionaryXML_1.4/strongsgreek.xml';

function toXmlNode({ ':@': attributes = {}, '#text': text = '', ...element }: ParsedNode): XmlNode {
  const [name, children] = Object.entries(element)[0] ?? ['#text', []];
  return { name, text, attributes, children: (children as ParsedNode[]).map(toXmlNode) };
}

function entriesWithin(node: XmlNode): XmlNode[] {
  const isEntry = node.name === 'entry' || node.attributes.type === 'entry';
  return isEntry ? [node] : node.children.flatMap(entriesWithin);
}

function readEntryNodes(file: string): XmlNode[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
  });
  const parsed: ParsedNode[] = parser.parse(readInput(file));
  return parsed.map(toXmlNode).flatMap(entriesWithin);
}

function spelledOut(word: string | undefined, transliteration: string): string {
  return word ? `${word} ${transliteration}` : transliteration;
}

function textOf({ name, text, attributes, children }: XmlNode): string {
  const { type, src, lemma, xlit, POS, unicode, translit, language, strongs } = attributes;
  if (name === '#text') return text;
  if (type === 'x-typo') return '';
  if (name === 'w') return src ? `H${src}` : spelledOut(lemma, xlit ?? POS);
  if (name === 'greek') return spelledOut(unicode, translit);
  if (name === 'strongsref') return `${language[0]}${Number(strongs)}`;
  return children.map(textOf).join('');
}

/** Takes Strong's own three notes. The outlines and glosses beside them come from other works. */
function toHebrewEntry({ children }: XmlNode): SourceEntry {
  const headword = children.find(({ name }) => name === 'w')!.attributes;
  const [derivation, meaning, kjvUsage] = ['exegesis', 'explanation', 'translation'].map((type) =>
    children
      .filter(({ attributes }) => attributes.type === type)
      .map(textOf)
      .join(''),
  );
  const isAramaic = headword['xml:lang'] === 'arc' || derivation.startsWith('(Aramaic)');
  return {
    id: headword.ID,
    language: isAramaic ? 'aramaic' : 'hebrew',
    lemma: headword.lemma,
    transliteration: headword.xlit,
    pronunciation: headword.POS,
    definition: `${derivation.trim().replace(/[^;,.:]$/, '$&;')} ${meaning}`,
    kjvUsage,
  };
}

/** The source's split into derivation and definition is unreliable, so all of the prose is kept. */
function toGreekEntry({ attributes, children }: XmlNode): SourceEntry {
  const [headword, pronunciation, usage] = ['greek', 'pronunciation', 'kjv_def'].map((wanted) =>
    children.find(({ name }) => name === wanted),
  );
  const prose = pronunciation ? children.slice(children.indexOf(pronunciation) + 1) : [];
  // Strong's ":--" starts the usage. In a few entries the element opens before it, mid-definition.
  const [kjvUsage = '', strayMeaning] = usage ? textOf(usage).split(/:?--/).reverse() : [];
  const meaningEnd = strayMeaning ? `; ${strayMeaning}. ` : '. ';
  return {
    id: `G${Number(attributes.strongs)}`,
    language: 'greek',
    lemma: headword?.attributes.unicode ?? '',
    transliteration: headword?.attributes.translit ?? '',
    pronunciation: pronunciation?.attributes.strongs ?? '',
    definition: prose.map((node) => (node === usage ? meaningEnd : textOf(node))).join(''),
    kjvUsage,
  };
}

/** Both dictionaries as untidied text, with each cross-reference written as an id. */
export function readStrongsXml(): SourceEntry[] {
  return [
    ...readEntryNodes(HEBREW_XML).map(toHebrewEntry),
    ...readEntryNodes(GREEK_XML).map(toGreekEntry),
  ];
}
