import { t } from '../documentContext';
import type { Table } from '../layout/documentContent';

export function createSignatureTable(roles: readonly ('preparer' | 'loadingSupervisor' | 'commander')[]): Table {
  const cells = roles.map((role) => ({ label: t('signatures.label', { role: t(`signatures.${role}`) }), text: '' }));
  return { hasColumnRules: true, columns: roles.map(() => ({ width: 1 })), rows: [{ variant: 'signature', cells }] };
}
