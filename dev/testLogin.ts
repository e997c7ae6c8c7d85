export const TEST_LOGIN = {
  username: 'volunteer',
  password: 'kettle-corn-2027',
};
