/** Replaces the element that has the id of `element`, or appends `element`. */
export function upsertById<Element extends { readonly id: string }>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  if (!elements.some(({ id }) => id === element.id)) return [...elements, element];
  return elements.map((existing) => (existing.id === element.id ? element : existing));
}
