const { getAuth } = require('firebase-admin/auth');

async function doesAccountExist(accountId) {
  const { users } = await getAuth().getUsers([{ uid: accountId }]);
  return users.length > 0;
}

module.exports = { doesAccountExist };
