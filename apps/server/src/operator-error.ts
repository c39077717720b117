/** Something that whoever runs the server must put right. The message names the fix. */
export class OperatorError extends Error {}
