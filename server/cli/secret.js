import { createInterface } from 'node:readline';

/** A line typed unseen, or piped in. As an argument, it would show in the list of processes. */
export async function askSecret(label) {
  const terminal = Boolean(process.stdin.isTTY);
  const lines = createInterface({ input: process.stdin, terminal });
  if (terminal) process.stderr.write(`${label}: `);
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write('\n');
  if (!value) throw new Error(`${label}: none was given. Type it at the prompt, or pipe it in.`);
  return value;
}

export async function askNewPassword(username) {
  const password = await askSecret(`Password for ${username}`);
  if (process.stdin.isTTY && password !== (await askSecret('The same again'))) {
    throw new Error('The two passwords differ.');
  }
  return password;
}
