import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';

export interface PasswordOptions {
  passwordStdin?: boolean;
}

/** A password is never an argument, because arguments stay in the shell's history. */
export async function runPasswordCommand(
  savePassword: (password: string) => Promise<void>,
  { passwordStdin }: PasswordOptions,
): Promise<void> {
  if (passwordStdin) {
    await savePassword((await text(process.stdin)).replace(/\r?\n$/, ''));
    console.log('Saved.');
    return;
  }
  const password = randomBytes(8)
    .toString('hex')
    .replace(/.{4}(?=.)/g, '$&-');
  await savePassword(password);
  console.log(`Saved. The password is shown only now: ${password}`);
}
