import type {PickedTextFile} from '../../../src/types/platform';

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function pickTextFile(
  maxByteCount: number,
): Promise<PickedTextFile> {
  const file = await openFileChooser();
  if (!file) {
    return {status: 'cancelled'};
  }
  if (file.size > maxByteCount) {
    return {status: 'tooLarge'};
  }
  const bytes = await file.arrayBuffer();
  try {
    const text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
    return {status: 'picked', fileName: file.name, text};
  } catch {
    return {status: 'notUtf8'};
  }
}
