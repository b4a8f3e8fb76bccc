import {isEqual, omit} from 'es-toolkit';

/** A record's live values, and its values at the last import. They differ where staff edited it. */
export type Versions<Values> = {current: Values; imported: Values};

type Merge<Values> = Versions<Values> & {conflictingKeys: (keyof Values)[]};

/**
 * Three-way merge in which an edited field keeps its current value. It also keeps
 * its imported value, so undoing the edit lets the next import apply.
 */
export function mergeValues<Values extends object>(
  {current, imported}: Versions<Values>,
  incoming: Partial<Values>,
): Merge<Values> {
  const conflictingKeys = (Object.keys(incoming) as (keyof Values)[]).filter(
    key =>
      !isEqual(current[key], imported[key]) &&
      !isEqual(current[key], incoming[key]),
  );
  const acceptedValues = omit(incoming, conflictingKeys);
  return {
    current: {...current, ...acceptedValues},
    imported: {...imported, ...acceptedValues},
    conflictingKeys,
  };
}
