module.exports = require('@/__tests__/support/notifications').fakeNotifications;
