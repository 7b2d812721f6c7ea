import { defineAcceptanceChecks } from './checks';
import { phoneUser } from './phoneUser';

jest.setTimeout(240_000);

defineAcceptanceChecks((name, run) => {
  test(`acceptance check ${name}`, async () => {
    const user = phoneUser();
    await run(user).finally(user.quit);
  });
}, expect);
