/**
 * Lists each field of a JSON value as "path: type". Array items share the path `[]`, and station
 * ids the path `*`. Nulls are left out, because any measurement can be missing.
 */
export function listFieldTypes(value: unknown, path = ''): string[] {
  if (value === null) return [];
  if (typeof value !== 'object') return [`${path}: ${typeof value}`];

  const getChildPath = (key: string): string =>
    Array.isArray(value) ? `${path}[]` : `${path}.${key.replace(/^\d+$/, '*')}`;
  const fieldTypes = Object.entries(value).flatMap(([key, child]) =>
    listFieldTypes(child, getChildPath(key)),
  );
  return [...new Set(fieldTypes)];
}

/** Describes the fields that only one side has, except those that match `ignoredPattern`. */
export function compareStructures(
  stub: unknown,
  recording: unknown,
  ignoredPattern?: RegExp,
): string[] {
  const listComparedFields = (value: unknown): string[] =>
    listFieldTypes(value).filter((field) => !ignoredPattern?.test(field));
  const stubFields = listComparedFields(stub);
  const recordedFields = listComparedFields(recording);
  return [
    ...recordedFields
      .filter((field) => !stubFields.includes(field))
      .map((field) => `missing ${field}`),
    ...stubFields
      .filter((field) => !recordedFields.includes(field))
      .map((field) => `extra ${field}`),
  ];
}
