/** The server could not be reached, or something other than the server answered. */
export class Offline extends Error {
  constructor() {
    super("You're offline");
    this.name = 'Offline';
  }
}

/** The user backed out of a provider's sign-in, which is no error to them. */
export class SignInCancelled extends Error {
  constructor() {
    super('Sign-in was cancelled');
    this.name = 'SignInCancelled';
  }
}
