import isEqual from 'fast-deep-equal';
import type { ViewElement } from './ViewElement';

/**
 * Returns `element` with the body and symbol of `previous` where they are equal. An edit rebuilds
 * the walls, doors and rooms near it, and most of them come out as they were.
 */
export function keepEqualParts(previous: ViewElement, element: ViewElement): ViewElement {
  const { body, symbol } = previous;
  const hasSameBody =
    body &&
    body.geometry === element.body?.geometry &&
    body.isContinuedAbove === element.body.isContinuedAbove;
  const hasSameSymbol = symbol && isEqual(symbol, element.symbol);
  if (!hasSameBody && !hasSameSymbol) {
    return element;
  }
  return {
    ...element,
    body: hasSameBody ? body : element.body,
    symbol: hasSameSymbol ? symbol : element.symbol,
  };
}
