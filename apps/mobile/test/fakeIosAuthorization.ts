const CHECK_RESULTS = {
  notDetermined: 'denied',
  granted: 'granted',
  denied: 'blocked',
  disabled: 'blocked',
  restricted: 'unavailable',
};

/** Core Location's authorization status, as the two native modules report it. */
export function createFakeIosAuthorization(initialStatus = 'notDetermined') {
  let status = initialStatus;
  let resolvePrompt;

  return {
    geolocation: {
      async requestAuthorization() {
        if (status !== 'notDetermined') {
          return status;
        }
        // Like the native module, a second call replaces the first call's resolver.
        return new Promise(resolve => {
          resolvePrompt = resolve;
        });
      },
    },
    permissions: {
      check: async name =>
        name === 'ios.permission.LOCATION_WHEN_IN_USE'
          ? CHECK_RESULTS[status]
          : 'unavailable',
    },
    isPromptVisible: () => resolvePrompt !== undefined,
    answerPrompt(answer) {
      status = answer;
      resolvePrompt(answer);
      resolvePrompt = undefined;
    },
    expireAllowOnce() {
      status = 'notDetermined';
    },
  };
}
