import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/** A `memo` that compares data by value, since each search and each edit rebuilds equal objects. */
export function memoizeRow<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
