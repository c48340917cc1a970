/**
 * On a device, `onLayout` also fires for a view that moves, and lists take their row offsets from it. react-native-web
 * observes only size, so this makes its observer also report the elements that another element's resize has moved.
 */
export function reportLayoutMoves(): void {
  window.ResizeObserver = class extends window.ResizeObserver {
    constructor(callback: ResizeObserverCallback) {
      const lastReports = new Map<HTMLElement, { entry: ResizeObserverEntry; offsetTop: number }>();

      super((resizedEntries, observer) => {
        for (const entry of resizedEntries) {
          const { target } = entry;
          if (target instanceof HTMLElement) lastReports.set(target, { entry, offsetTop: target.offsetTop });
        }
        const movedEntries: ResizeObserverEntry[] = [];
        for (const [element, report] of lastReports) {
          if (!element.isConnected) lastReports.delete(element);
          else if (element.offsetTop !== report.offsetTop) movedEntries.push(report.entry);
          report.offsetTop = element.offsetTop;
        }
        callback([...resizedEntries, ...movedEntries], observer);
      });
    }
  };
}
