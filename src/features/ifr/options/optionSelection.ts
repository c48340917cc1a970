import type { IfrOption } from '../../../domain/ifr/ifrOption';

export interface OptionSelection {
  readonly options: readonly IfrOption[];
  readonly selectedIndex: number;
  readonly onSelect: (optionIndex: number) => void;
}
