declare module 'usfm-js' {
  export type VerseObject = {
    tag?: string;
    text?: string;
    /** What a note holds, markers and all. */
    content?: string;
    nextChar?: string;
    children?: VerseObject[];
    strong?: string;
    'x-divine'?: string;
  };

  /** Verses by number. What precedes verse 1 is under `front`. */
  export type ChapterObject = Record<string, { verseObjects: VerseObject[] }>;

  export function toJSON(usfm: string): { chapters: Record<string, ChapterObject> };
}
