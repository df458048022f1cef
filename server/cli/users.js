import { Option } from 'commander';
import { withoutBlanks } from '#core/records/index.js';
import { ROLES } from '#core/roles.js';
import {
  addUser,
  changeUser,
  checkNewUser,
  endAccess,
  requireUser,
  resetPassword,
} from '../auth/administer.js';
import { hasUsers, listUsers } from '../auth/users.js';
import { databaseCommand, openOrCreate, printTable, withDatabase } from './command.js';
import { askNewPassword } from './secret.js';

const PASSWORD_HELP =
  '\nThe password is asked for unseen, or read as one line from standard input.';

const commaList = (text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const withDetails = (command, { needsRole }) =>
  command
    .addOption(
      new Option('--role <role>', 'what they may do').choices(ROLES).makeOptionMandatory(needsRole),
    )
    .option('--branches <ids>', 'their branches, as north,south (an admin has all)', commaList)
    .option('--employee <id>', 'the employee in whose name they sell')
    .option('--name <name>', 'their full name');

function detailsOf({ role, branches, employee, name }) {
  const given = withoutBlanks({ role, allowedBranchIds: branches, employeeId: employee, name });
  return employee === false ? { ...given, employeeId: undefined } : given;
}

async function add(db, username, options) {
  const details = { username, ...detailsOf(options) };
  const user = await checkNewUser(db, details);
  await addUser(db, details, await askNewPassword(user.username));
  console.log(`Added the ${user.role} "${user.username}".`);
}

async function init(db, { admin }) {
  if (await hasUsers(db)) throw new Error('A station is already here. Nothing was changed.');
  await add(db, admin, { role: 'admin' });
  console.log('Next, describe your station: fuel-station master template station.xlsx');
}

const stateOf = ({ revoked, hasPassword }) => {
  if (revoked) return 'revoked';
  return hasPassword ? 'active' : 'no password';
};

async function list(db) {
  const rowOf = (user) => ({
    Username: user.username,
    Role: user.role,
    Branches: user.role === 'admin' ? 'all' : user.allowedBranchIds.join(','),
    Employee: user.employeeId,
    State: stateOf(user),
    Name: user.name,
  });
  printTable((await listUsers(db)).map(rowOf));
}

async function change(db, username, options) {
  const changes = detailsOf(options);
  if (Object.keys(changes).length === 0) {
    throw new Error('Say what to change: --role, --branches, --employee or --name.');
  }
  await changeUser(db, username, changes);
  console.log(`Changed "${username}".`);
}

async function password(db, username) {
  const user = await requireUser(db, username);
  await resetPassword(db, user, await askNewPassword(user.username));
  console.log(`Set the password of "${user.username}", who is now signed out everywhere.`);
}

async function revoke(db, username) {
  await endAccess(db, await requireUser(db, username), Date.now());
  console.log(`Revoked "${username}". A new password would let them back in.`);
}

export function addUserCommands(program) {
  databaseCommand(program, 'init', 'create a station’s database and its first admin')
    .option('--admin <username>', 'the admin’s username', 'admin')
    .addHelpText('after', PASSWORD_HELP)
    .action(withDatabase(init, openOrCreate));

  const users = program.command('users').description('add, list, change and revoke users');
  withDetails(databaseCommand(users, 'add <username>', 'add a user'), { needsRole: true })
    .addHelpText('after', PASSWORD_HELP)
    .action(withDatabase(add));
  databaseCommand(users, 'list', 'list the users').action(withDatabase(list));
  withDetails(databaseCommand(users, 'change <username>', 'change a user'), { needsRole: false })
    .option('--no-employee', 'unlink them from their employee')
    .action(withDatabase(change));
  databaseCommand(users, 'password <username>', 'set a new password and sign the user out')
    .addHelpText('after', PASSWORD_HELP)
    .action(withDatabase(password));
  databaseCommand(users, 'revoke <username>', 'sign a user out and refuse them from now on').action(
    withDatabase(revoke),
  );
}
