import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { getUser } from '../../account/users';
import type { ServerContext } from '../../context';
import type { PasskeyFlowRow } from '../../db/tables/accounts';
import { authenticationResponseSchema, registrationResponseSchema } from './ceremonySchemas';
import {
  completeFlow,
  consumeChallenge,
  createPasskeyError,
  findOpenFlow,
  storeChallenge,
  type CeremonyResult,
} from './flows';
import {
  createAuthenticationOptions,
  createRegistrationOptions,
  verifyAuthentication,
  verifyRegistration,
} from './webAuthn';

/** Browsers refuse a long exclusion list. */
const MAX_EXCLUDED_CREDENTIAL_COUNT = 20;

type CeremonyOptions =
  PublicKeyCredentialCreationOptionsJSON | PublicKeyCredentialRequestOptionsJSON;

async function getOpenFlow(context: ServerContext, flowToken: string): Promise<PasskeyFlowRow> {
  const flow = await findOpenFlow(context, flowToken);
  if (!flow) throw createPasskeyError();
  return flow;
}

/** The reason goes to the log only, where it reveals a misconfigured origin. */
function refuseCredential(context: ServerContext, error: unknown): never {
  context.logger.info({ reason: String(error) }, 'passkey refused');
  throw createPasskeyError();
}

async function createOptionsForAccount(
  { db, settings }: ServerContext,
  userId: string,
): Promise<CeremonyOptions> {
  const passkeys = await db
    .selectFrom('passkeys')
    .select('credentialId')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_EXCLUDED_CREDENTIAL_COUNT)
    .execute();
  const credentialIds = passkeys.map(({ credentialId }) => credentialId);
  return createRegistrationOptions(settings.publicUrl, await getUser(db, userId), credentialIds);
}

/** Each call replaces the challenge of the flow, so the rider can retry on the same page. */
export async function beginCeremony(
  context: ServerContext,
  flowToken: string,
): Promise<CeremonyOptions> {
  const flow = await getOpenFlow(context, flowToken);
  const options = flow.userId
    ? await createOptionsForAccount(context, flow.userId)
    : await createAuthenticationOptions(context.settings.publicUrl);
  await storeChallenge(context, flow, options.challenge);
  return options;
}

async function finishRegistration(
  context: ServerContext,
  challenge: string,
  credentialJson: unknown,
  userId: string,
): Promise<CeremonyResult> {
  const response = registrationResponseSchema.safeParse(credentialJson).data;
  if (!response) throw createPasskeyError();
  const credential = await verifyRegistration(
    context.settings.publicUrl,
    challenge,
    response,
  ).catch((error: unknown) => refuseCredential(context, error));
  return { userId, credential };
}

async function finishAuthentication(
  context: ServerContext,
  challenge: string,
  credentialJson: unknown,
): Promise<CeremonyResult> {
  const { db, clock, settings } = context;
  const response = authenticationResponseSchema.safeParse(credentialJson).data;
  if (!response) throw createPasskeyError();
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', response.id)
    .executeTakeFirstOrThrow(createPasskeyError);
  const changes = await verifyAuthentication(
    settings.publicUrl,
    challenge,
    response,
    passkey,
  ).catch((error: unknown) => refuseCredential(context, error));
  await db
    .updateTable('passkeys')
    .set({ ...changes, lastUsedAt: clock.now() })
    .where('id', '=', passkey.id)
    .execute();
  return { userId: passkey.userId, credential: null };
}

/** Verifies the answer of the authenticator, and returns the URL that leads back to the app. */
export async function finishCeremony(
  context: ServerContext,
  flowToken: string,
  credentialJson: unknown,
): Promise<string> {
  const flow = await getOpenFlow(context, flowToken);
  const challenge = await consumeChallenge(context, flow);
  const result = flow.userId
    ? await finishRegistration(context, challenge, credentialJson, flow.userId)
    : await finishAuthentication(context, challenge, credentialJson);
  return completeFlow(context, flow, result);
}
