import {expect} from '@playwright/test';

export async function signInByCode(phone, server, email) {
  await phone.fillField('E-mail address', email);
  await phone.tapControl('Send me a code');
  await expect(phone.getText('Enter your code')).toBeVisible();
  await phone.fillField('Sign-in code', await server.readSignInCode(email));
}

export async function toggleReminder(phone, title) {
  await phone.openTab('Agenda');
  await phone.fillField('Search sessions or speakers', title);
  await phone.tapControl(new RegExp(`Remind me: ${title}`), 'switch');
}

export async function searchDirectoryFor(phone, text) {
  await phone.openTab('People');
  await phone.fillField('Name, company or interest', text);
}

export async function openProfile(phone, name) {
  await searchDirectoryFor(phone, name);
  await phone.tapControl(new RegExp(name));
}

export async function openCurrentQuestions(phone) {
  await phone.tapControl(/From pilot to profit/);
  await phone.openTab('Q&A');
}

export async function enableArrivalDetection(phone) {
  await phone.tapControl('Settings');
  await phone.tapControl('Arrival detection', 'switch');
  await expect
    .poll(() => phone.readStorage())
    .toMatch(/arrivalDetection\W+true/);
  await phone.tapControl('Back');
}
