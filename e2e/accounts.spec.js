import {
  button,
  byId,
  dialog,
  expect,
  field,
  fill,
  newEmail,
  PASSWORD,
  row,
  signIn,
  synced,
  test,
  text,
} from './support/index.js';

const title = (page) => page.getByRole('heading', { level: 1 });

async function startCompany(page) {
  await page.goto('/');
  await button(page, 'New company').click();
  await fill(page, {
    'Company name': 'Rift Roses',
    'First farm': 'Hill farm',
    Email: newEmail('admin'),
    Password: PASSWORD,
  });
}

test('Check 1: Given no account, when a company is created with the defaults, then its admin is home with a farm in KES', async ({
  page,
}) => {
  await startCompany(page);
  await expect(text(page, 'Money in KES, days by Nairobi time.')).toBeVisible();
  await button(page, 'Create company').click();

  await expect(title(page)).toHaveText('Rift Roses');
  await button(page, 'Set-up').click();
  await expect(row(page, 'Company')).toContainText('KES');
  await expect(row(page, 'Grades')).toContainText('6');
  await row(page, 'Farms').click();
  await expect(row(page, 'Hill farm')).toBeVisible();
});

test('Given Uganda is chosen, when the company is created, then it has UGX and Kampala time', async ({ page }) => {
  await startCompany(page);
  await page.getByRole('radio', { name: 'Uganda' }).click();
  await button(page, 'Create company').click();
  await synced(page);

  await page.goto('/setup/company');
  await expect(byId(page, 'detail:Currency')).toContainText('UGX');
  await expect(field(page, 'Time zone')).toHaveValue('Africa/Kampala');
});

test('Given a company elsewhere, when it names no country, currency or zone, then each is asked for', async ({
  page,
}) => {
  await startCompany(page);
  await page.getByRole('radio', { name: 'Elsewhere' }).click();
  await button(page, 'Create company').click();
  await expect(text(page, 'Fill this in.')).toHaveCount(3);

  await fill(page, { 'Country code': 'zm', Currency: 'zmw', 'Time zone': 'Africa/Lusaka' });
  await button(page, 'Create company').click();
  await button(page, 'Set-up').click();
  await expect(row(page, 'Company')).toContainText('ZMW');
});

test('Given a wrong password, when signing in, then the form says so and keeps the email', async ({ page, admin }) => {
  await page.goto('/setup');
  await fill(page, { Email: admin.email, Password: 'not the password' });
  await field(page, 'Password').press('Enter');

  await expect(page.getByRole('alert')).toContainText('password');
  await expect(field(page, 'Email')).toHaveValue(admin.email);
});

test('Given an invitation, when its code is used, then the user works in that role until they are removed', async ({
  page,
  admin,
  newTablet,
}) => {
  const email = newEmail('grader');
  await signIn(page, admin, '/setup/users');
  await button(page, 'Invite user').click();
  await fill(page, { Email: email });
  await page.getByRole('radio', { name: 'Grader' }).click();
  await button(page, 'Get code').click();
  const code = await byId(page, 'code').innerText();
  await button(page, 'Done').click();

  const tablet = await newTablet();
  await tablet.goto('/');
  await button(tablet, 'I have a code').click();
  await fill(tablet, { Email: email, Code: code.toLowerCase(), 'New password': PASSWORD });
  await button(tablet, 'Set password and sign in').click();
  await expect(text(tablet, `${email} · Grader`)).toBeVisible();

  await row(page, email).click();
  await page.getByRole('radio', { name: 'Accountant' }).click();
  await button(page, 'Save').click();
  await expect(button(tablet, 'Finance')).toBeVisible();

  await row(page, email).click();
  await button(page, 'Reset password').click();
  await expect(byId(page, 'code')).not.toHaveText(code);
  await button(page, 'Done').click();
  await button(page, 'Remove user').click();
  await button(dialog(page), 'Remove user').click();
  await expect(title(tablet)).toHaveText('Sign in');
});

test('Check 11: Given a scout, when they look for Finance, then it is in no menu and its address is refused', async ({
  page,
  admin,
}) => {
  await signIn(page, await admin.invite('scout'));
  await expect(button(page, 'Scouting')).toBeVisible();
  for (const hidden of ['Finance', 'Payroll', 'Invoices']) await expect(button(page, hidden)).toHaveCount(0);

  for (const path of ['/finance', '/payroll', '/invoices', '/setup/users']) {
    await page.goto(path);
    await expect(text(page, 'Your role cannot open this.')).toBeVisible();
  }
});

test('Given Kiswahili is chosen, when the page is reloaded, then labels and errors are still in Kiswahili', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Kiswahili' }).click();
  await expect(title(page)).toHaveText('Ingia');
  await page.reload();
  await button(page, 'Ingia').click();

  await expect(text(page, 'Jaza hapa.')).toHaveCount(2);
});

test('Given no connection, when signing out, then it warns first, and Back does not lead in again', async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin);
  await button(page, 'Set-up').click();
  await context.setOffline(true);
  await expect(byId(page, 'offline')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('Nobody can sign in on this tablet until the signal is back.');
  await button(dialog(page), 'Sign out').click();
  await expect(title(page)).toHaveText('Sign in');
  await page.goBack();
  await expect(title(page)).toHaveText('Sign in');
});
