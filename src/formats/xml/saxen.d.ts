declare module 'saxen' {
  interface ParserEvents {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    text(text: string, decodeEntities: (text: string) => string): void;
    cdata(text: string): void;
    /** `line` is zero-based. */
    error(error: Error, getContext: () => { line: number }): void;
  }

  export function decode(text: string): string;

  export class Parser {
    on<Event extends keyof ParserEvents>(event: Event, listener: ParserEvents[Event]): this;
    parse(xml: string): void;
  }
}
