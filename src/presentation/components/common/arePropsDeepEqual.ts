import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * The `memo` comparison for a row of a live list. The query cache keeps the identity of an item
 * only at an unchanged index, so an insertion gives every later row a new but equal object.
 */
export function arePropsDeepEqual<Props>(
  previous: Props,
  next: Props,
): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
