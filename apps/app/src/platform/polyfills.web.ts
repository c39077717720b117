// Browsers have everything that the app uses.
export {};
