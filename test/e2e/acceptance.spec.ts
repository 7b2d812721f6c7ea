import { expect } from '@playwright/test';
import { defineAcceptanceChecks } from '../acceptance/checks';
import { test } from './browserUser';

defineAcceptanceChecks((name, run) => test(`acceptance check ${name}`, ({ user }) => run(user)), expect);
