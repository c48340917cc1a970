/** Caches one result per immutable input object, for as long as that object lives. */
export function memoizeByIdentity<Input extends object, Result extends object>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = computeResult(input);
      results.set(input, result);
    }
    return result;
  };
}
