import { paragraphsOf } from '@/domain/prose';

import { listInputs, readInput } from './inputs';

export type SourceFile = { file: string; number: number; text: string };

export type WrittenSection = {
  heading: string;
  verseStart: number;
  verseEnd: number;
  title: string;
  body: string;
};
export type WrittenChapter = {
  chapter: number;
  beforeSections: string;
  sections: WrittenSection[];
};
export type WrittenBook = {
  file: string;
  book: number;
  introduction: string;
  chapters: WrittenChapter[];
};
export type WrittenDay = {
  file: string;
  /** A day of the year, or a holy day's name. */
  day: string;
  title: string;
  reference: string;
  body: string;
  prayer: string;
};

function readText(file: string): string {
  return readInput(file).replaceAll('\r\n', '\n');
}

/** The files in a folder whose names start with a number, in order. */
export function readNumberedFiles(folder: string): SourceFile[] {
  return listInputs(folder)
    .filter((name) => /^\d/.test(name))
    .map((name) => ({
      file: `${folder}/${name}`,
      number: Number.parseInt(name, 10),
      text: readText(`${folder}/${name}`),
    }));
}

type Headed = { heading: string; body: string };

function splitAtHeadings(
  text: string,
  marks: '#' | '##' | '###',
): { lead: string; parts: Headed[] } {
  const [lead, ...rest] = text.split(new RegExp(`^${marks} `, 'm'));
  const parts = rest.map((part) => {
    const [heading, ...lines] = part.split('\n');
    return { heading: heading.trim(), body: lines.join('\n').trim() };
  });
  return { lead: lead.trim(), parts };
}

function parseSection({ heading, body }: Headed): WrittenSection {
  const [, start, end = start, title = ''] = /^(\d+)(?:-(\d+))? (.+)$/.exec(heading) ?? [];
  return { heading, verseStart: Number(start), verseEnd: Number(end), title, body };
}

export function parseCommentary({ file, number, text }: SourceFile): WrittenBook {
  const { lead, parts } = splitAtHeadings(text, '##');
  const chapters = parts.map(({ heading, body }) => {
    const chapter = splitAtHeadings(body, '###');
    return {
      chapter: Number(heading),
      beforeSections: chapter.lead,
      sections: chapter.parts.map(parseSection),
    };
  });
  return {
    file,
    book: number,
    introduction: splitAtHeadings(lead, '#').parts[0]?.body ?? '',
    chapters,
  };
}

export function parseDevotionals(file: string, text: string): WrittenDay[] {
  return splitAtHeadings(text, '##').parts.map(({ heading, body }) => {
    const [day, ...title] = heading.split(' ');
    const [reference, ...paragraphs] = paragraphsOf(body);
    return {
      file,
      day,
      title: title.join(' '),
      reference,
      body: paragraphs.slice(0, -1).join('\n\n'),
      prayer: paragraphs.at(-1) ?? '',
    };
  });
}

export function readCommentary(): WrittenBook[] {
  return readNumberedFiles('content/commentary').map(parseCommentary);
}

export function readDevotionals(): WrittenDay[] {
  return listInputs('content/devotionals')
    .filter((name) => name.endsWith('.md'))
    .map((name) => `content/devotionals/${name}`)
    .flatMap((file) => parseDevotionals(file, readText(file)));
}
