import { Button } from 'react-native';

export const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(async () => true),
  signOut: jest.fn(async () => null),
  signIn: jest.fn(),
};

export const GoogleSigninButton = ({ onPress }) => (
  <Button title="Google’s button" onPress={onPress} />
);
GoogleSigninButton.Size = { Wide: 1 };
