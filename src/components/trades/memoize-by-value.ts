import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/**
 * `memo` that compares props by value. The query cache shares objects by index, so an item that
 * moves in a list gets a new identity although nothing in it has changed.
 */
export function memoizeByValue<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
