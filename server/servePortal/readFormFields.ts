import type { Context } from 'hono';

/** A field that is absent or is a file reads as an empty string. */
export async function readFormFields<Name extends string>(
  context: Context,
  names: readonly Name[],
): Promise<Record<Name, string>> {
  const form = await context.req.parseBody();
  const entries = names.map((name) => [name, typeof form[name] === 'string' ? form[name] : '']);
  return Object.fromEntries(entries);
}
