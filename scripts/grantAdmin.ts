import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { grantAdminRole } from '../server/accounts/roles';
import { findUserId } from '../server/accounts/users';
import { emailSchema } from '../src/contract/accountEndpoints';

/** Uses the operator's Application Default Credentials. */
async function grantAdmin(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { project: { type: 'string' } }, allowPositionals: true });
  const email = emailSchema.safeParse(positionals[0]).data;
  if (values.project === undefined || email === undefined) {
    throw new Error('Usage: npm run admin:grant -- --project <project id> <e-mail address>');
  }

  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  const userId = await findUserId(firestore, email);
  if (userId === null) throw new Error(`${email} has no account in ${values.project}: sign in to the portal first.`);
  await grantAdminRole(firestore, userId);
  console.log(`Granted the admin role to ${email}. Delete the document roles/${userId} to revoke it.`);
}

grantAdmin().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
