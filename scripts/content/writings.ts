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
  day: number;
  title: string;
  reference: string;
  body: string;
};

/** The files in a folder whose names start with a number, in order. */
export function readNumberedFiles(folder: string): SourceFile[] {
  return listInputs(folder)
    .filter((name) => /^\d/.test(name))
    .map((name) => ({
      file: `${folder}/${name}`,
      number: Number.parseInt(name, 10),
      text: readInput(`${folder}/${name}`).replaceAll('\r\n', '\n'),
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

export function parseDevotionals({ file, text }: SourceFile): WrittenDay[] {
  return splitAtHeadings(text, '##').parts.map(({ heading, body }) => {
    const [day, ...title] = heading.split(' ');
    const [reference, ...lines] = body.split('\n');
    return {
      file,
      day: Number(day),
      title: title.join(' '),
      reference,
      body: lines.join('\n').trim(),
    };
  });
}

export function readCommentary(): WrittenBook[] {
  return readNumberedFiles('content/commentary').map(parseCommentary);
}

export function readDevotionals(): WrittenDay[] {
  return readNumberedFiles('content/devotionals').flatMap(parseDevotionals);
}
