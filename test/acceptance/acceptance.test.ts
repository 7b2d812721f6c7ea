import { defineAcceptanceChecks } from './checks';
import { phoneUser } from './phoneUser';

defineAcceptanceChecks((name, run) => {
  test(`acceptance check ${name}`, async () => {
    const user = phoneUser();
    await run(user).finally(user.quit);
  });
}, expect);
