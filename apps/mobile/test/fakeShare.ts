/** React Native's Share: iOS sends `message` and `url` as two items, Android only `message`. */
export function createFakeShare(platform, action) {
  const sentItems = [];
  return {
    sentItems,
    async share({ message, url }) {
      const items = platform === 'ios' ? [message, url] : [message];
      sentItems.push(...items.filter(Boolean));
      return { action };
    },
  };
}
