import type { BackupList } from '@/types/backup';

type Fields = Record<string, unknown>;

/** Format 1 did not stamp its reminders, so any that is already here is the later. */
const NEVER = new Date(0).toISOString();

function withOwnStamps({ updatedAt, complications, ...rest }: Fields): Fields {
  // Format 1 could not tell "none" from "not asked", so its empty list is not an answer.
  const ticked = Array.isArray(complications) && complications.length === 0 ? null : complications;
  const stampOf = (answer: unknown): unknown => ((answer ?? null) === null ? null : updatedAt);
  return {
    ...rest,
    wellBeingAt: stampOf(rest.wellBeing),
    abdominalMassAt: stampOf(rest.abdominalMass),
    complications: ticked,
    complicationsAt: stampOf(ticked),
  };
}

/** What each of a list's items becomes. */
type Step = Partial<Record<BackupList, (item: Fields) => Fields>>;

/** The first step takes format 1 to format 2, and so on. Once released, a step never changes. */
export const UPGRADES: Step[] = [
  {
    dailyAssessments: withOwnStamps,
    reminders: (reminder) => ({ ...reminder, updatedAt: NEVER }),
  },
  {
    dailyAssessments: (day) => ({ ...day, signs: null, noMovement: null }),
    notes: (note) => ({ ...note, pinned: false }),
  },
];

/** Gives an earlier format's file today's shape. What is malformed stays so, for validation to name. */
export function upgradeBackup(file: Fields, version: number): Fields {
  const upgraded = { ...file };
  for (const [list, upgrade] of UPGRADES.slice(version - 1).flatMap(Object.entries)) {
    const items = upgraded[list];
    if (Array.isArray(items)) upgraded[list] = items.map((item) => upgrade({ ...item }));
  }
  return upgraded;
}
