import { desc, eq } from 'drizzle-orm';
import type { GeneratedFile } from '@/types/records';
import type { Db } from './database';
import { putRows } from './rows';
import { generatedFiles } from './schema';

/** Newest first, and a data file before its key. */
export async function readFiles(db: Db): Promise<GeneratedFile[]> {
  return db
    .select()
    .from(generatedFiles)
    .orderBy(desc(generatedFiles.createdAt), generatedFiles.kind);
}

export function addFiles(db: Db, files: GeneratedFile[]): Promise<void> {
  return putRows(db, generatedFiles, files);
}

export async function removeFile(db: Db, id: string): Promise<void> {
  await db.delete(generatedFiles).where(eq(generatedFiles.id, id));
}
