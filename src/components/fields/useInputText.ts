import { useState } from 'react';

/**
 * Mirrors a text input's `value` in local state. Props that cross a portal arrive one render late, and a controlled
 * input that renders its previous text in between moves the cursor to the end.
 */
export function useInputText(
  value: string,
  onChangeText: (text: string) => void,
): { value: string; onChangeText: (text: string) => void } {
  const [input, setInput] = useState({ propValue: value, text: value });
  if (input.propValue !== value) setInput({ propValue: value, text: value });
  return {
    value: input.text,
    onChangeText(text) {
      setInput({ propValue: value, text });
      onChangeText(text);
    },
  };
}
