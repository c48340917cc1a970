import { t } from '../documentContext';
import type { Table } from '../layout/documentContent';

export function createSignatureTable(roles: readonly ('preparer' | 'loadingSupervisor' | 'commander')[]): Table {
  return {
    title: t('signatures.title'),
    hasColumnRules: true,
    columns: [{ width: 5 }, { width: 5 }, { width: 2 }],
    rows: roles.map((role) => ({
      variant: 'signature',
      cells: [t(`signatures.${role}`), t('signatures.signature'), t('signatures.time')].map((label) => ({
        label,
        text: '',
      })),
    })),
  };
}
