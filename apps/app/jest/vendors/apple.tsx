import { Button } from 'react-native';

export const appleAuth = {
  Operation: { LOGIN: 1 },
  Scope: { EMAIL: 0, FULL_NAME: 1 },
  Error: { CANCELED: '1001' },
  performRequest: jest.fn(),
};

export const AppleButton = ({ onPress }) => <Button title="Apple’s button" onPress={onPress} />;
AppleButton.Type = { CONTINUE: 'Continue' };
AppleButton.Style = { WHITE: 'White', BLACK: 'Black' };
