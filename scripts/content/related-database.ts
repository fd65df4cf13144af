import { packRelated } from '@/db/related';
import { fromVerseKey } from '@/db/verse-key';
import { overlaps, passageOf } from '@/domain/passages';
import type { Passage } from '@/types/bible';
import type { RelatedPassage, Relation } from '@/types/study';

import { readCrossReferences } from './cross-references';
import { insertRows } from './insert-rows';
import { likenessOfWording } from './related/likeness';
import { findParallels } from './related/parallels';
import { findQuotations } from './related/quotations';
import { rankLinks } from './related/ranking';
import { writeDatabase } from './write-database';

function verseAt(key: number): Passage {
  return passageOf(fromVerseKey(key));
}

function listRelated(): Map<number, RelatedPassage[]> {
  const links = readCrossReferences();
  const wording = likenessOfWording();
  const quotations = findQuotations(wording);
  const lists = new Map<number, RelatedPassage[]>();

  function append(key: number, passage: Passage, relation: Relation): void {
    const list = lists.get(key) ?? [];
    if (!list.some((listed) => overlaps(listed, passage))) list.push({ ...passage, relation });
    lists.set(key, list);
  }

  for (const { key, source } of quotations) append(key, source, 'source');
  for (const [key, others] of findParallels(links, wording)) {
    for (const other of others) append(key, verseAt(other), 'parallel');
  }
  for (const { key, quoted } of quotations) {
    for (const other of quoted) append(other, verseAt(key), 'quotation');
  }
  for (const [key, others] of rankLinks(links, wording)) {
    for (const other of others) append(key, verseAt(other), 'other');
  }
  return lists;
}

writeDatabase('related', (db) => {
  db.exec('CREATE TABLE related (key INTEGER PRIMARY KEY, passages BLOB NOT NULL)');
  const rows = [...listRelated()].map(([key, list]) => [key, packRelated(list)]);
  insertRows(db, 'INSERT INTO related VALUES (?, ?)', rows);
});
