import { beforeAll, expect, test } from 'vitest';
import { setUpBackend } from '../../support/setUpBackend';
import { listRoutes } from './routeTable';
import {
  ACCOUNT_ROUTES,
  ALL_ROUTES,
  createSampleAccount,
  PUBLIC_ROUTES,
  RESOURCE_ROUTES,
  SESSION_ENDING_ROUTES,
  toInjectOptions,
  type SampleAccount,
} from './sampleRequests';

const harness = setUpBackend();
let account: SampleAccount;
let otherAccount: SampleAccount;

beforeAll(async () => {
  account = await createSampleAccount(harness);
  otherAccount = await createSampleAccount(harness);
});

function callRoute(route: string, resources: SampleAccount, accessToken?: string) {
  return harness.backend.server.api.inject(
    toInjectOptions(route, ALL_ROUTES[route]!(resources), accessToken),
  );
}

async function exportAccountData() {
  const { exportedAt, ...data } = (
    await callRoute('GET /me/export', account, account.accessToken)
  ).json();
  return data;
}

test('sampleRequests.ts lists every route of the server', () => {
  expect(Object.keys(ALL_ROUTES).sort()).toEqual(listRoutes(harness.backend.server.api).sort());
});

test.each([
  ['no token', undefined],
  ['an unknown token', 'a'.repeat(43)],
])('a route refuses a guest with %s unless it is listed as public', async (_name, accessToken) => {
  for (const route of listRoutes(harness.backend.server.api)) {
    const { statusCode } = await callRoute(route, otherAccount, accessToken);
    expect.soft(statusCode !== 401, route).toBe(route in PUBLIC_ROUTES);
  }
});

test("another account's resource is not found, and stays unchanged", async () => {
  const dataBefore = await exportAccountData();
  for (const route of Object.keys(RESOURCE_ROUTES)) {
    expect
      .soft((await callRoute(route, account, otherAccount.accessToken)).statusCode, route)
      .toBe(404);
  }
  expect(await exportAccountData()).toEqual(dataBefore);
});

test('the same requests succeed for the owner', async () => {
  const owner = await createSampleAccount(harness);
  for (const route of Object.keys(RESOURCE_ROUTES)) {
    const { statusCode, body } = await callRoute(route, owner, owner.accessToken);
    expect.soft(statusCode, `${route} ${body}`).toBeLessThan(300);
  }
});

test.each([
  ['POST /topups', 'paymentMethodId'],
  ['PUT /cards/:id/auto-recharge', 'paymentMethodId'],
  ['PUT /cards/:id/pass-renewal', 'paymentMethodId'],
  ['PATCH /cards/:id/links/:linkId', 'linkId'],
  ['DELETE /cards/:id/links/:linkId', 'linkId'],
] as const)("%s on an own card refuses another account's %s", async (route, field) => {
  const resources = { ...otherAccount, [field]: account[field] };
  expect((await callRoute(route, resources, otherAccount.accessToken)).statusCode).toBe(404);
});

test("the routes of one account neither reveal nor change another's data", async () => {
  const dataBefore = await exportAccountData();
  const { unlinkedNumber, ...privateValues } = account;
  for (const route of Object.keys({ ...ACCOUNT_ROUTES, ...SESSION_ENDING_ROUTES })) {
    const caller = route in SESSION_ENDING_ROUTES ? await harness.signIn() : otherAccount;
    const { statusCode, body } = await callRoute(route, account, caller.accessToken);
    expect.soft(statusCode, route).not.toBe(401);
    expect
      .soft(
        Object.values(privateValues).filter((value) => body.includes(value)),
        route,
      )
      .toEqual([]);
  }
  expect(await exportAccountData()).toEqual(dataBefore);
});
