import * as v from 'valibot';

/** `verified` has passed the code and may still lack a nickname; `member` has a user document. */
export type Access = 'anyone' | 'verified' | 'member' | 'staff';

/** Declares a callable: who may call it, its input, and (as a type only) its answer. */
export const contract = <Who extends Access, Input extends v.GenericSchema>(access: Who, input: Input) => ({
  answers: <Answer extends object = object>(): { access: Who; input: Input; answer?: Answer } => ({
    access,
    input,
  }),
});

export const recordId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));
export const clientMadeId = v.pipe(v.string(), v.uuid());
export const wholeNumber = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
export const instant = wholeNumber(Date.UTC(2020, 0), Date.UTC(2100, 0));
export const won = wholeNumber(0, 100_000_000);
