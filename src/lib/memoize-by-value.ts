import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/**
 * `memo` that compares props by value. A search, an edit or a move within a list gives an item a
 * new identity although nothing in it has changed.
 */
export function memoizeByValue<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
