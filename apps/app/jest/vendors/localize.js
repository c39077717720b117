export const getLocales = jest.fn(() => [{ languageTag: 'en-GB' }]);
export const getCountry = jest.fn(() => 'GB');
export const getTimeZone = () => 'Europe/London';
