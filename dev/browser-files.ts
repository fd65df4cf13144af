import type { NoteFiles, PickedFile } from '@/types/files';

async function share(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pick(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: NoteFiles = { share, pick };
