import { redirectSystemPath } from '../../src/app/+native-intent';

describe.each(['chatfolio://expo-sharing', 'content://provider/1', 'file:///Inbox/chat.zip'])('%s', (path) => {
  it('starts the app on the Library', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  it('leaves the open screen as it is', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});

it('passes any other path on to the router', () => {
  expect(redirectSystemPath({ path: 'chatfolio://settings', initial: false })).toBe('chatfolio://settings');
});
