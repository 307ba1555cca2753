interface NamedRecord {
  id: string;
  name: string;
}

/** Ignores more differences than the server does, so a name that is unique here is unique there. */
function getComparisonKey(name: string): string {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{Lu}\p{Lo}\p{N}]/gu, '');
}

/** The record's name, which is readable, or its ID if the name is ambiguous among `records`. */
export function getHookReference(record: NamedRecord, records: readonly NamedRecord[]): string {
  const key = getComparisonKey(record.name);
  const isAmbiguous = records.some(
    ({ id, name }) => id !== record.id && getComparisonKey(name) === key,
  );
  // IFTTT treats {{...}} as an ingredient and <<<...>>> as an escape.
  const hasIftttSyntax = /\{\{|<</.test(record.name);
  return isAmbiguous || hasIftttSyntax ? record.id : record.name;
}
