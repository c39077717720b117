export const types = { allFiles: '*/*' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = (error) => 'code' in error;
export const isKnownType = ({ value }) => ({
  UTType: value === 'ics' ? 'com.apple.ical.ics' : null,
});
export const pick = jest.fn();
