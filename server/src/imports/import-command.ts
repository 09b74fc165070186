import type { ReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ImportError } from './import-error';
import type { ImportSettings } from './importer';
import { IMPORTERS, type ImportKind, runImport } from './run-import';

const PROGRESS_EVERY_MS = 1000;
const OPTIONS = { municipality: { type: 'string' }, distributor: { type: 'string' } } as const;

export const IMPORT_USAGE = `import ${Object.keys(IMPORTERS).join('|')} FILE [--municipality CODE] [--distributor NAME]`;

interface Arguments extends Pick<ImportSettings, 'municipalityId' | 'distributor'> {
  kind: ImportKind;
  file: string;
}

function readArguments(args: string[]): Arguments {
  try {
    const { positionals, values } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    const [kind, file, ...others] = positionals;
    if (!kind || !file || others.length > 0) throw new Error('Name one kind and one file.');
    if (!Object.hasOwn(IMPORTERS, kind)) throw new Error(`There is no kind "${kind}".`);
    const { municipality: municipalityId, distributor } = values;
    return { kind: kind as ImportKind, file, municipalityId, distributor };
  } catch (error) {
    throw new ImportError(`${(error as Error).message}\nUsage: ${IMPORT_USAGE}`);
  }
}

async function openFile(file: string): Promise<{ bytes: ReadStream; size: number }> {
  // npm runs a script from the project's root, and says here where the operator was.
  const handle = await open(resolve(process.env.INIT_CWD ?? '', file)).catch((error: unknown) => {
    throw new ImportError(`${file} cannot be read: ${(error as Error).message}`);
  });
  const stats = await handle.stat();
  if (!stats.isDirectory()) return { bytes: handle.createReadStream(), size: stats.size };
  await handle.close();
  throw new ImportError(`${file} is a folder, not a file.`);
}

/** `args` is what follows the word "import". */
export async function importCommand(
  args: string[],
  { db, profile }: Pick<ImportSettings, 'db' | 'profile'>,
): Promise<void> {
  const { kind, file, municipalityId, distributor } = readArguments(args);
  if (
    municipalityId !== undefined &&
    !profile.municipalities.some(({ id }) => id === municipalityId)
  ) {
    throw new ImportError(
      `"${municipalityId}" is not the IBGE code of a municipality in the profile.`,
    );
  }

  const { bytes, size } = await openFile(file);
  const progress = setInterval(() => {
    const percent = Math.floor((100 * bytes.bytesRead) / size);
    console.error(percent < 100 ? `Read ${percent}%` : 'Storing');
  }, PROGRESS_EVERY_MS);
  try {
    const stored = await runImport(kind, bytes, { db, profile, municipalityId, distributor });
    console.log(`Imported ${stored}.`);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new ImportError(`${file}: ${error.message}. Nothing was imported.`);
  } finally {
    clearInterval(progress);
    bytes.destroy();
  }
}
