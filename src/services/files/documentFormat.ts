import { z } from 'zod';

export interface DocumentFormat<Content> {
  readonly formatVersion: number;
  readonly schema: z.ZodType<Content>;
}

export type ParsedDocument<Content> =
  { readonly status: 'valid'; readonly content: Content } | { readonly status: 'unreadable' | 'newerFormat' };

const envelopeSchema = z.object({ formatVersion: z.int().positive(), content: z.unknown() });

export function serializeDocument<Content>(content: Content, { formatVersion }: DocumentFormat<Content>): string {
  return JSON.stringify({ formatVersion, content });
}

export function parseDocument<Content>(text: string, format: DocumentFormat<Content>): ParsedDocument<Content> {
  try {
    const { formatVersion, content } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > format.formatVersion) return { status: 'newerFormat' };
    return { status: 'valid', content: format.schema.parse(content) };
  } catch {
    return { status: 'unreadable' };
  }
}
