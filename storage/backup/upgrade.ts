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

/** Gives a format 1 file the shape of format 2. What is malformed stays so, for the schema to name. */
export function fromFormat1(file: Fields): Fields {
  const each = (name: string, upgrade: (record: Fields) => Fields): Fields => {
    const list = file[name];
    return Array.isArray(list) ? { [name]: list.map((record) => upgrade({ ...record })) } : {};
  };
  return {
    ...file,
    ...each('dailyAssessments', withOwnStamps),
    ...each('reminders', (reminder) => ({ ...reminder, updatedAt: NEVER })),
  };
}
