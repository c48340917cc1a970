import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getRoleReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('roles').doc(userId);
}

export async function hasAdminRole(firestore: Firestore, userId: string): Promise<boolean> {
  return (await getRoleReference(firestore, userId).get()).get('role') === 'admin';
}

export async function grantAdminRole(firestore: Firestore, userId: string): Promise<void> {
  await getRoleReference(firestore, userId).set({ role: 'admin' });
}
