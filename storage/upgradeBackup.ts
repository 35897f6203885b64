import { dayOf } from '@/utils/days';

type Fields = Record<string, unknown>;

const NEVER = new Date(0).toISOString();

function withLoggedOn(record: Fields): Fields {
  const moment = new Date(`${record.occurredAt}`);
  return { ...record, loggedOn: Number.isNaN(moment.getTime()) ? null : dayOf(moment) };
}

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

/** Gives a format 1 file the shape of format 2. What is malformed stays so, for the schema to name. */
export function fromFormat1(file: Fields): Fields {
  const each = (name: string, upgrade: (record: Fields) => Fields): Fields => {
    const list = file[name];
    return Array.isArray(list) ? { [name]: list.map((record) => upgrade({ ...record })) } : {};
  };
  return {
    ...file,
    ...each('bowelMovements', withLoggedOn),
    ...each('painReadings', withLoggedOn),
    ...each('notes', withLoggedOn),
    ...each('dailyAssessments', withOwnStamps),
    ...each('reminders', (reminder) => ({ ...reminder, updatedAt: NEVER })),
  };
}
