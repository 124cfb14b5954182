import { randomId } from '../random-id';
import { readJson, writeJson } from './index';
import { readSecret, removeSecret, writeSecret } from './secrets';

const TOKEN_KEY = 'session.token';
const INSTALL_KEY = 'install.id';

let install: Promise<string> | undefined;
let token: Promise<string | null> | undefined;

async function markInstall(): Promise<string> {
  const known = await readJson<string>(INSTALL_KEY);
  if (known) return known;
  // The iOS keychain outlives the app, so a fresh install would otherwise start signed in.
  await removeSecret(TOKEN_KEY);
  const id = randomId();
  await writeJson(INSTALL_KEY, id);
  return id;
}

/** Names this installation of the app; it changes when the app is reinstalled. */
export function installId(): Promise<string> {
  install ??= markInstall();
  return install;
}

/** Works without React or the stores, so a background task can call the API too. */
export function readToken(): Promise<string | null> {
  token ??= installId()
    .then(() => readSecret(TOKEN_KEY))
    .catch(() => {
      // A keychain that is locked now may open later.
      install = token = undefined;
      return null;
    });
  return token;
}

export async function saveToken(value: string): Promise<void> {
  await installId();
  await writeSecret(TOKEN_KEY, value);
  token = Promise.resolve(value);
}

export async function dropToken(): Promise<void> {
  token = Promise.resolve(null);
  await removeSecret(TOKEN_KEY);
}
