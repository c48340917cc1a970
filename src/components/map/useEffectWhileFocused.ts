import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Like `useFocusEffect`, but also usable outside a navigator (the map host, a portal), where it counts as focused.
 * `startEffect` must be memoized.
 */
export function useEffectWhileFocused(startEffect: () => (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    let cleanUpEffect: (() => void) | undefined;
    const stopEffect = (): void => {
      cleanUpEffect?.();
      cleanUpEffect = undefined;
    };
    const restartEffect = (): void => {
      stopEffect();
      cleanUpEffect = startEffect();
    };

    if (navigation?.isFocused() ?? true) restartEffect();
    const removeFocusListener = navigation?.addListener('focus', restartEffect);
    const removeBlurListener = navigation?.addListener('blur', stopEffect);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      stopEffect();
    };
  }, [navigation, startEffect]);
}
