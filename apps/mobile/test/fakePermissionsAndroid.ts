const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const GRANTS_BY_ANSWER = {
  precise: [FINE, COARSE],
  approximate: [COARSE],
  deny: [],
};
const MAX_DENIAL_COUNT = 2;

/** PermissionsAndroid on Android 12, with a user who gives `answer` to every prompt. */
export function createFakePermissionsAndroid(answer) {
  let grantedNames = [];
  let denialCount = 0;
  let promptCount = 0;

  function getResult(name) {
    if (grantedNames.includes(name)) {
      return 'granted';
    }
    return denialCount < MAX_DENIAL_COUNT ? 'denied' : 'never_ask_again';
  }

  return {
    check: async name => grantedNames.includes(name),
    async requestMultiple(names) {
      if (names.includes(COARSE) && denialCount < MAX_DENIAL_COUNT) {
        promptCount += 1;
        denialCount += answer === 'deny' ? 1 : 0;
        grantedNames = GRANTS_BY_ANSWER[answer].filter(name =>
          names.includes(name),
        );
      }
      return Object.fromEntries(names.map(name => [name, getResult(name)]));
    },
    getPromptCount: () => promptCount,
    resetInSettings() {
      denialCount = 0;
    },
  };
}
