/** Returns a function that gives the elements of one waypoint, in their original order. */
export function indexByWaypoint<Element extends { readonly waypointIndex: number }>(
  elements: readonly Element[],
): (waypointIndex: number) => readonly Element[] {
  const groups: Element[][] = [];
  for (const element of elements) (groups[element.waypointIndex] ??= []).push(element);
  return (waypointIndex) => groups[waypointIndex] ?? [];
}
