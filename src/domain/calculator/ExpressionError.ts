/** Invalid input. `message` is shown to the student under the row. */
export class ExpressionError extends Error {}

export const TOO_COMPLEX_MESSAGE = 'That’s too complex. Try a simpler version.';
