import * as v from 'valibot';

/** Parses `text` as JSON that matches `schema`; null when it is absent or corrupt. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** Returns a schema for a stored list in which an invalid item costs only that item. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}
