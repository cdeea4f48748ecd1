/** A bounded queue is full. The request gets a quick 503, and has changed nothing. */
export class Overloaded extends Error {}
