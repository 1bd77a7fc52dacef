import type { AnyFieldApi } from '@tanstack/react-form';

export function bindTextField(field: AnyFieldApi) {
  return {
    value: field.state.value as string,
    onChangeText: field.handleChange,
    error: field.state.meta.errors[0] as string | undefined,
  };
}

/**
 * Returns the entries of `changes` whose field the moderator has edited. The server protects every
 * field that it receives from later data loads, and takes a received RRP as confirmed.
 */
export function selectEditedFields<Name extends string, Changes extends Record<Name, unknown>>(
  changes: Changes,
  values: Record<Name, string>,
  initialValues: Record<Name, string>,
): Partial<Changes> {
  const entries = Object.entries(changes).filter(
    ([name]) => values[name as Name] !== initialValues[name as Name],
  );
  return Object.fromEntries(entries) as Partial<Changes>;
}
