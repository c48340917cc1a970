import type { AppServices } from './AppServices';

/** One signed-in user's view of the device. A new scope is created at each sign-in. */
export interface UserScope {
  readonly userId: string;
  /** `FileStore` directory that contains all of the user's files. */
  readonly directory: string;
  readonly services: AppServices;
}

export function createUserScope(userId: string, services: AppServices): UserScope {
  return { userId, directory: `users/${userId}`, services };
}

/** Defines a store or cache that is created on first use, once per scope, and is unreachable from other scopes. */
export function memoizeByScope<Value extends object>(
  createValue: (scope: UserScope) => Value,
): (scope: UserScope) => Value {
  const valuesByScope = new WeakMap<UserScope, Value>();
  return (scope) => {
    const value = valuesByScope.get(scope) ?? createValue(scope);
    valuesByScope.set(scope, value);
    return value;
  };
}
