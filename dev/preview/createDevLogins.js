const { emulators } = require('../../firebase.dev.json');
const devLogins = require('../devLogins.json');

const SIGN_UP_URL = `http://${emulators.auth.host}:${emulators.auth.port}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;

/** Creates the dev logins that the Auth emulator lacks, and returns them all. */
async function createDevLogins() {
  for (const login of devLogins) {
    const response = await fetch(SIGN_UP_URL, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(login),
    });
    const { error } = await response.json();
    if (error && error.message !== 'EMAIL_EXISTS') {
      throw new Error(`Creating ${login.email} failed: ${error.message}`);
    }
  }
  return devLogins;
}

module.exports = { createDevLogins };
